import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { listActions, type CommandHandler, type ProjectAction } from '../project-actions';
import { ProjectRow, type ProjectRowProps } from './ProjectRow';
import { SwipeActions } from './SwipeActions';

/** Swipeable does not report a drag that the system cancels, so that row stays in `dragging`. */
type SwipePhase = 'closed' | 'dragging' | 'released';

interface SwipeableProjectRowProps extends ProjectRowProps {
  /** Only the row that was swiped last may stay open. */
  isSwiped: boolean;
  setSwipedId(projectId: string | undefined): void;
}

function SwipeableRow({
  isSwiped,
  setSwipedId,
  ...rowProps
}: SwipeableProjectRowProps): ReactElement {
  const { project, onCommand } = rowProps;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [phase, setPhase] = useState<SwipePhase>('closed');
  const isRevealed = phase !== 'closed';

  useEffect(() => {
    if (isRevealed && !isSwiped) {
      swipeableRef.current?.close();
    }
  }, [isRevealed, isSwiped]);

  function revealActions(nextPhase: SwipePhase): void {
    setPhase(nextPhase);
    setSwipedId(project.id);
  }

  /** A row with no distance to travel reports `onSwipeableClose` first. */
  function markReleased(): void {
    setPhase(current => (current === 'closed' ? current : 'released'));
  }

  function selectAction(action: ProjectAction): void {
    setSwipedId(undefined);
    onCommand(action, project);
  }

  const runRowCommand: CommandHandler = command => {
    // A press on a released row is the end of its swipe, or the tap that closes it.
    if (phase !== 'released') {
      setSwipedId(undefined);
      onCommand(command, project);
    }
  };

  return (
    <View className="mx-4 mb-2.5 overflow-hidden rounded-xl bg-card">
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={() => (
          <SwipeActions
            actions={listActions(project)}
            isRevealed={isRevealed}
            onSelect={selectAction}
          />
        )}
        onSwipeableOpenStartDrag={() => revealActions('dragging')}
        onSwipeableWillOpen={() => revealActions('released')}
        onSwipeableWillClose={markReleased}
        onSwipeableClose={() => setPhase('closed')}
      >
        <ProjectRow {...rowProps} onCommand={runRowCommand} />
      </Swipeable>
    </View>
  );
}

export const SwipeableProjectRow = memo(SwipeableRow);
