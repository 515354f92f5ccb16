import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { AnalysisProgress } from '../../../audio/audio-engine';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressCard } from '../../../components/ProgressCard';
import { Row } from '../../../components/Row';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { AnalysisStage } from '../../../native/audio-module';
import { usePalette } from '../../../theme/ThemeProvider';

const STAGES: AnalysisStage[] = ['decoding', 'pitch', 'key'];

type StageStatus = 'done' | 'running' | 'waiting';

function getStageStatus(stage: AnalysisStage, currentStage: AnalysisStage): StageStatus {
  if (stage === currentStage) {
    return 'running';
  }
  return STAGES.indexOf(stage) < STAGES.indexOf(currentStage) ? 'done' : 'waiting';
}

export function StageProgress({ stage: currentStage, fraction }: AnalysisProgress): ReactElement {
  return (
    <>
      <ProgressCard label={strings.analysis.progress} fraction={fraction} />
      <Card>
        {STAGES.map(stage => (
          <StageRow key={stage} stage={stage} status={getStageStatus(stage, currentStage)} />
        ))}
      </Card>
    </>
  );
}

function StageRow({ stage, status }: { stage: AnalysisStage; status: StageStatus }): ReactElement {
  const palette = usePalette();
  const { stages, stageStatuses } = strings.analysis;
  const indicators = {
    done: <Icon icon={CircleCheck} color="success" />,
    running: <ActivityIndicator aria-hidden color={palette.tuned} />,
    waiting: <Icon icon={Circle} color="inactive" />,
  };
  return (
    <View accessible aria-label={joinDetails(stages[stage], stageStatuses[status])}>
      <Row
        label={stages[stage]}
        labelColor={status === 'waiting' ? 'muted' : 'foreground'}
        leading={indicators[status]}
      />
    </View>
  );
}
