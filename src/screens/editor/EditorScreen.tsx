import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import { useProjectServices } from '../../context/app-context';
import { useProjectSummary } from '../../hooks/useProjectSummary';
import { strings } from '../../i18n';
import type { ErrorCode } from '../../native/errors';
import type { RootScreenProps } from '../../navigation/routes';
import { OpenProjectContext } from './editor-context';
import { EditorNavigator } from './EditorNavigator';
import { useProjectLoader } from './hooks/useProjectLoader';

/** Opening the project again would fail in the same way. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['corrupt-analysis', 'file-missing', 'newer-format'];

export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>): ReactElement {
  const { projectId } = route.params;
  const { analyzer } = useProjectServices();
  const { state, retryLoad } = useProjectLoader(projectId);
  const name = useProjectSummary(projectId)?.name ?? '';

  function analyzeProject(): void {
    analyzer.startAnalysis(projectId);
    navigation.replace('Analysis', { projectId });
  }

  if (state.status === 'open') {
    return (
      <OpenProjectContext value={state.project}>
        <EditorNavigator />
      </OpenProjectContext>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={name} onBack={navigation.goBack} />
      {state.status === 'loading' ? (
        <Spinner label={strings.editor.opening} />
      ) : (
        <CenteredContent>
          <ErrorNotice errorCode={state.errorCode}>
            {state.errorCode === 'corrupt-analysis' && (
              <Button label={strings.editor.analyzeAgain} onPress={analyzeProject} />
            )}
            {!PERMANENT_ERROR_CODES.includes(state.errorCode) && (
              <Button label={strings.common.tryAgain} onPress={retryLoad} />
            )}
            <Button
              label={strings.common.backToProjects}
              variant="secondary"
              onPress={navigation.goBack}
            />
          </ErrorNotice>
        </CenteredContent>
      )}
    </Screen>
  );
}
