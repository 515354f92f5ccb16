import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useProjectServices } from '../../context/app-context';
import { useProjectSummary } from '../../hooks/useProjectSummary';
import { strings } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import type { AnalysisJob } from '../../projects/services';
import { KeyCard } from './sections/KeyCard';
import { NoteStatistics } from './sections/NoteStatistics';
import { StageProgress } from './sections/StageProgress';
import { classifyContent } from './take-summary';

/** A new project is listed a moment before its job starts. */
const QUEUED_JOB: AnalysisJob = { status: 'running', stage: 'decoding', fraction: 0 };

export function AnalysisScreen({ navigation, route }: RootScreenProps<'Analysis'>): ReactElement {
  const { projectId, recordingEnd = 'stopped' } = route.params;
  const { analyzer } = useProjectServices();
  const job = useStore(analyzer.store, jobs => jobs[projectId] ?? QUEUED_JOB);
  const name = useProjectSummary(projectId)?.name ?? '';
  const text = strings.analysis;

  function cancelAnalysis(): void {
    analyzer.cancelAnalysis(projectId);
    navigation.goBack();
  }

  function openEditor(): void {
    navigation.replace('Editor', { projectId });
  }

  function renderJob(): { body: ReactElement; footer: ReactElement } {
    if (job.status === 'running') {
      return {
        body: <StageProgress stage={job.stage} fraction={job.fraction} />,
        footer: (
          <Button label={strings.common.cancel} variant="secondary" onPress={cancelAnalysis} />
        ),
      };
    }
    if (job.status === 'failed') {
      return {
        body: <ErrorNotice errorCode={job.errorCode} />,
        footer: (
          <>
            <Button
              label={strings.common.tryAgain}
              onPress={() => analyzer.startAnalysis(projectId)}
            />
            <Button
              label={strings.common.backToProjects}
              variant="secondary"
              onPress={navigation.goBack}
            />
          </>
        ),
      };
    }
    const content = classifyContent(job.analysis);
    if (content !== 'singing') {
      const { title, messages, newTake, openAnyway } = text.noSinging;
      return {
        body: <Notice icon={MicOff} tone="warning" title={title} message={messages[content]} />,
        footer: (
          <>
            <Button label={newTake} onPress={() => navigation.replace('NewProject')} />
            <Button label={openAnyway} variant="secondary" onPress={openEditor} />
          </>
        ),
      };
    }
    return {
      body: (
        <>
          <KeyCard analysis={job.analysis} />
          <NoteStatistics analysis={job.analysis} />
        </>
      ),
      footer: <Button label={text.openEditor} onPress={openEditor} />,
    };
  }

  const { body, footer } = renderJob();
  return (
    <Sheet title={name} footer={footer} onClose={navigation.goBack}>
      {recordingEnd !== 'stopped' && (
        <Banner tone="warning" {...text.recordingEnds[recordingEnd]} />
      )}
      {body}
    </Sheet>
  );
}
