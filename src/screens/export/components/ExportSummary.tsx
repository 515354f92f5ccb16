import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExportFormat } from '../../../audio/audio-engine';
import { ProjectThumbnail } from '../../../components/ProjectThumbnail';
import { Text } from '../../../components/Text';
import { useProjectSummary } from '../../../hooks/useProjectSummary';
import { strings } from '../../../i18n';
import { formatBytes, formatDuration, formatKey, joinDetails } from '../../../i18n/format';
import { useMusicalKey, useSession } from '../../editor/editor-context';

export function ExportSummary({ format }: { format: ExportFormat }): ReactElement {
  const { project, estimateExportBytes } = useSession();
  const musicalKey = useMusicalKey();
  const summary = useProjectSummary(project.id);
  const size = strings.exportSheet.formatSize(formatBytes(estimateExportBytes(format)));

  return (
    <View accessible className="flex-row items-center gap-3 rounded-xl bg-card p-2.5">
      {summary && <ProjectThumbnail project={summary} />}
      <View className="flex-1">
        <Text variant="action" numberOfLines={1}>
          {project.name}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(formatDuration(project.durationSec), formatKey(musicalKey), size)}
        </Text>
      </View>
    </View>
  );
}
