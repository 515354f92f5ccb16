import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { EditorHeader } from './components/EditorHeader';
import { useSession } from './editor-context';
import { Transport } from './transport/Transport';

export function EditorTabs(): ReactElement {
  return (
    <Screen>
      <EditorHeader title={useSession().project.name} />
      <View className="flex-1" />
      <Transport />
    </Screen>
  );
}
