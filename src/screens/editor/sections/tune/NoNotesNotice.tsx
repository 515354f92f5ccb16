import { useNavigation, type NavigationProp } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { CenteredContent } from '../../../../components/CenteredContent';
import { Notice } from '../../../../components/Notice';
import { strings } from '../../../../i18n';
import type { EditorTabRoutes } from '../../routes';

export function NoNotesNotice(): ReactElement {
  const navigation = useNavigation<NavigationProp<EditorTabRoutes>>();
  const { title, message, openMix } = strings.tune.noNotes;
  return (
    <CenteredContent>
      <Notice icon={MicOff} tone="warning" title={title} message={message}>
        <Button label={openMix} variant="secondary" onPress={() => navigation.navigate('Mix')} />
      </Notice>
    </CenteredContent>
  );
}
