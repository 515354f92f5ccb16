import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SHEET_OPTIONS } from '../../navigation/routes';
import { ExportScreen } from '../export/ExportScreen';
import { NoteEditorScreen } from '../note-editor/NoteEditorScreen';
import { EditorTabs } from './EditorTabs';
import type { EditorRoutes } from './routes';

const Stack = createNativeStackNavigator<EditorRoutes>();

export function EditorNavigator(): ReactElement {
  return (
    // The iOS back swipe would take over drags on the waveform and the graph.
    <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={EditorTabs} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="Export" component={ExportScreen} options={SHEET_OPTIONS} />
    </Stack.Navigator>
  );
}
