import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { IconButton } from '../../components/IconButton';
import { ImportStatus } from '../../components/ImportStatus';
import { Notice } from '../../components/Notice';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { SheetOverlay } from '../../components/SheetOverlay';
import { Spinner } from '../../components/Spinner';
import { useMediaImport } from '../../hooks/useMediaImport';
import { usePermission } from '../../hooks/usePermission';
import { strings } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { VideoLibrary } from './sections/VideoLibrary';

export function VideoGridScreen({ navigation }: RootScreenProps<'VideoGrid'>): ReactElement {
  const access = usePermission('readPhotos');
  const mediaImport = useMediaImport(projectId => navigation.replace('Analysis', { projectId }));
  const text = strings.videoGrid;

  function pickFromFiles(): void {
    mediaImport.importFile('video');
  }

  const filesButton = (
    <Button label={text.pickFromFiles} variant="secondary" onPress={pickFromFiles} />
  );
  const importSheet = mediaImport.state && (
    <Sheet title={strings.newProject.title} onClose={mediaImport.resetTask}>
      <ImportStatus state={mediaImport.state} onReset={mediaImport.resetTask} />
    </Sheet>
  );

  return (
    <SheetOverlay sheet={importSheet}>
      <Screen>
        <ScreenHeader title={text.title} onBack={navigation.goBack}>
          <IconButton
            icon={FolderOpen}
            label={text.browseFiles}
            color="tuned"
            className="-mr-2.5"
            onPress={pickFromFiles}
          />
        </ScreenHeader>
        {access === undefined && <Spinner label={text.loading} />}
        {access === 'denied' && (
          <CenteredContent>
            <Notice icon={ImageOff} tone="warning" {...text.denied}>
              <OpenSettingsButton />
              {filesButton}
            </Notice>
          </CenteredContent>
        )}
        {(access === 'granted' || access === 'limited') && (
          <VideoLibrary
            isLimited={access === 'limited'}
            filesButton={filesButton}
            onSelect={mediaImport.importVideo}
          />
        )}
      </Screen>
    </SheetOverlay>
  );
}
