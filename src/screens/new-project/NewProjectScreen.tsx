import type { ReactElement } from 'react';

import { ImportStatus } from '../../components/ImportStatus';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useMediaImport } from '../../hooks/useMediaImport';
import { strings } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { ImportChoices } from './sections/ImportChoices';
import { RecordChoices } from './sections/RecordChoices';

export function NewProjectScreen({
  navigation,
  route,
}: RootScreenProps<'NewProject'>): ReactElement {
  const only = route.params?.only;
  // Each destination replaces this route, because iOS presents any route above a modal as a modal.
  const mediaImport = useMediaImport(projectId => navigation.replace('Analysis', { projectId }));

  return (
    <Sheet title={strings.newProject.title} onClose={navigation.goBack}>
      {mediaImport.state ? (
        <ImportStatus state={mediaImport.state} onReset={mediaImport.resetTask} />
      ) : (
        <>
          {only !== 'import' && (
            <RecordChoices onSelect={kind => navigation.replace('Recorder', { kind })} />
          )}
          {only !== 'record' && (
            <ImportChoices
              onSelectLibrary={() => navigation.replace('VideoGrid')}
              onSelectFile={() => mediaImport.importFile('audio')}
            />
          )}
          <Text variant="caption" color="muted" className="py-1 text-center">
            {strings.newProject.limits}
          </Text>
        </>
      )}
    </Sheet>
  );
}
