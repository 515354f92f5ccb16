import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The screens that share the open project. */
export type EditorRoutes = {
  Tabs: undefined;
  NoteEditor: undefined;
  Export: undefined;
};

export type EditorTabRoutes = {
  Tune: undefined;
  Mix: undefined;
};

export function useEditorNavigation(): NativeStackNavigationProp<EditorRoutes> {
  return useNavigation<NativeStackNavigationProp<EditorRoutes>>();
}
