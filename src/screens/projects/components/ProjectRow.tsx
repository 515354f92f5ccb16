import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ProjectThumbnail } from '../../../components/ProjectThumbnail';
import { Text, type TextColor } from '../../../components/Text';
import { useDevice } from '../../../context/app-context';
import { strings } from '../../../i18n';
import { formatRecentDate } from '../../../i18n/dates';
import { formatDuration, joinDetails } from '../../../i18n/format';
import type { ProjectSummary } from '../../../projects/services';
import { usePalette } from '../../../theme/ThemeProvider';
import { listActions, type CommandHandler, type ProjectAction } from '../project-actions';

type RowStatus = ProjectSummary['status'] | 'duplicating';

const DETAIL_COLORS: Record<RowStatus, TextColor> = {
  ready: 'muted',
  analyzing: 'tuned',
  duplicating: 'tuned',
  failed: 'warning',
  'newer-format': 'muted',
};

export interface ProjectRowProps {
  project: ProjectSummary;
  isDuplicating: boolean;
  onCommand: CommandHandler;
}

function formatDetails({ kind, durationSec, updatedAt }: ProjectSummary): string {
  return joinDetails(
    strings.projects.kinds[kind],
    formatDuration(durationSec),
    formatRecentDate(updatedAt),
  );
}

/** The whole row is one button, so pressing any part of a failed row retries its analysis. */
export function ProjectRow({ project, isDuplicating, onCommand }: ProjectRowProps): ReactElement {
  const { haptics } = useDevice();
  const text = strings.projects;
  const status = isDuplicating ? 'duplicating' : project.status;
  const details = status === 'ready' ? formatDetails(project) : text.statuses[status];
  const label = joinDetails(project.name, details);
  const actions = listActions(project).map(name => ({ name, label: text.actions[name] }));

  function openMenu(): void {
    haptics.playTick();
    onCommand('menu', project);
  }

  return (
    <Pressable
      role="button"
      aria-label={status === 'failed' ? joinDetails(label, text.retry) : label}
      accessibilityActions={actions}
      className="flex-row items-center gap-3 bg-card py-2.5 pl-2.5 pr-3 active:bg-control"
      onAccessibilityAction={event =>
        onCommand(event.nativeEvent.actionName as ProjectAction, project)
      }
      onPress={() => onCommand('open', project)}
      onLongPress={openMenu}
    >
      <ProjectThumbnail project={project} />
      <View className="flex-1 gap-0.5">
        <Text variant="action" numberOfLines={2}>
          {project.name}
        </Text>
        <Text variant="caption" color={DETAIL_COLORS[status]}>
          {details}
        </Text>
      </View>
      <StatusIndicator status={status} />
    </Pressable>
  );
}

function StatusIndicator({ status }: { status: RowStatus }): ReactElement {
  const palette = usePalette();
  switch (status) {
    case 'ready':
      return <Icon icon={ChevronRight} color="muted" size={18} />;
    case 'newer-format':
      return <Icon icon={Lock} color="muted" size={18} />;
    case 'analyzing':
    case 'duplicating':
      return <ActivityIndicator aria-hidden color={palette.tuned} />;
    case 'failed':
      return (
        <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-control px-3">
          <Icon icon={RotateCw} size={14} />
          <Text variant="option">{strings.projects.retry}</Text>
        </View>
      );
  }
}
