import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionTitle } from '../../../components/SectionTitle';
import { strings } from '../../../i18n';
import type { ProjectSummary } from '../../../projects/services';
import { NEW_PROJECT_BUTTON_CLEARANCE } from '../components/NewProjectButton';
import { SwipeableProjectRow } from '../components/SwipeableProjectRow';
import type { CommandHandler } from '../project-actions';

/** In screen heights. Each row has gesture handlers, so the default of 21 is slow to mount. */
const RENDER_WINDOW_SIZE = 5;

interface ProjectListProps {
  /** Must not be empty. */
  projects: ProjectSummary[];
  duplicatingIds: string[];
  onCommand: CommandHandler;
}

export function ProjectList({
  projects,
  duplicatingIds,
  onCommand,
}: ProjectListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlatList<ProjectSummary>>(null);
  const [swipedId, setSwipedId] = useState<string>();
  const newestId = projects[0].id;

  // A project that was just added or edited moves to the top, so the list follows it.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId]);

  return (
    <FlatList
      ref={listRef}
      data={projects}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={{ paddingBottom: bottom + NEW_PROJECT_BUTTON_CLEARANCE }}
      ListHeaderComponent={
        <View className="px-4 pb-2.5 pt-1.5">
          <SectionTitle title={strings.projects.title} />
        </View>
      }
      renderItem={({ item }) => (
        <SwipeableProjectRow
          project={item}
          isDuplicating={duplicatingIds.includes(item.id)}
          isSwiped={item.id === swipedId}
          setSwipedId={setSwipedId}
          onCommand={onCommand}
        />
      )}
      onScrollBeginDrag={() => setSwipedId(undefined)}
    />
  );
}
