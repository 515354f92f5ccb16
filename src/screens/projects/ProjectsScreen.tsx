import HardDrive from 'lucide-react-native/icons/hard-drive';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { TextButton } from '../../components/TextButton';
import { useProjectServices } from '../../context/app-context';
import { strings } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { NewProjectButton } from './components/NewProjectButton';
import { useProjectCommands } from './hooks/useProjectCommands';
import { EmptyState } from './sections/EmptyState';
import { ProjectDialog } from './sections/ProjectDialog';
import { ProjectList } from './sections/ProjectList';
import { ProjectsHeader } from './sections/ProjectsHeader';
import { UnsavedEditsBanner } from './sections/UnsavedEditsBanner';

export function ProjectsScreen({ navigation }: RootScreenProps<'Projects'>): ReactElement {
  const { library } = useProjectServices();
  const { status, projects } = useStore(library.store);
  const commands = useProjectCommands(navigation);
  const hasProjects = projects.length > 0;
  const { loading, loadFailed } = strings.projects;

  const emptyViews = {
    loading: <Spinner label={loading} />,
    ready: <EmptyState onStart={only => navigation.navigate('NewProject', { only })} />,
    failed: (
      <CenteredContent>
        <Notice icon={HardDrive} tone="error" {...loadFailed}>
          <Button label={strings.common.tryAgain} onPress={library.loadProjects} />
        </Notice>
      </CenteredContent>
    ),
  };

  return (
    <Screen>
      <ProjectsHeader onOpenSettings={() => navigation.navigate('Settings')} />
      <UnsavedEditsBanner />
      {hasProjects && status === 'failed' && (
        <Banner tone="error" className="mx-4 mb-2" {...strings.errors['io-failed']}>
          <TextButton label={strings.common.tryAgain} onPress={library.loadProjects} />
        </Banner>
      )}
      {commands.errorCode && (
        <Banner tone="error" className="mx-4 mb-2" {...strings.errors[commands.errorCode]}>
          <IconButton icon={X} label={strings.common.close} onPress={commands.dismissError} />
        </Banner>
      )}
      {hasProjects ? (
        <>
          <ProjectList
            projects={projects}
            duplicatingIds={commands.duplicatingIds}
            onCommand={commands.runCommand}
          />
          <NewProjectButton onPress={() => navigation.navigate('NewProject')} />
        </>
      ) : (
        emptyViews[status]
      )}
      {commands.dialog && (
        <ProjectDialog
          {...commands.dialog}
          onCommand={commands.runCommand}
          onDelete={commands.deleteProject}
          onClose={commands.closeDialog}
        />
      )}
    </Screen>
  );
}
