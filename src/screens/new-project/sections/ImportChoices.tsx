import FileMusic from 'lucide-react-native/icons/file-music';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { ActionRow } from '../../../components/ActionRow';
import { Card } from '../../../components/Card';
import { strings } from '../../../i18n';

interface ImportChoicesProps {
  onSelectLibrary(): void;
  onSelectFile(): void;
}

export function ImportChoices({ onSelectLibrary, onSelectFile }: ImportChoicesProps): ReactElement {
  return (
    <Card>
      <ActionRow icon={Images} {...strings.newProject.importVideo} onPress={onSelectLibrary} />
      <ActionRow icon={FileMusic} {...strings.newProject.importFile} onPress={onSelectFile} />
    </Card>
  );
}
