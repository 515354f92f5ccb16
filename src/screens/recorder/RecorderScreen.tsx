import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { SheetOverlay } from '../../components/SheetOverlay';
import { strings } from '../../i18n';
import type { CameraHandle } from '../../native/camera-view';
import type { RootScreenProps } from '../../navigation/routes';
import { useTakeRecorder } from './hooks/useTakeRecorder';
import { AudioRecorder } from './sections/AudioRecorder';
import { DiscardSheet } from './sections/DiscardSheet';
import { PermissionGate } from './sections/PermissionGate';
import { StorageGate } from './sections/StorageGate';
import { TakeFailure } from './sections/TakeFailure';
import { VideoRecorder } from './sections/VideoRecorder';
import type { TakeState } from './take-recorder';

export function RecorderScreen({ navigation, route }: RootScreenProps<'Recorder'>): ReactElement {
  const { kind } = route.params;
  const cameraRef = useRef<CameraHandle>(null);
  const recorder = useTakeRecorder(kind, cameraRef);
  const state = useStore(recorder.store);
  // The question closes by itself when the take leaves the state in which it was asked.
  const [stateAtLeaveRequest, setStateAtLeaveRequest] = useState<TakeState>();
  const hasUnsavedTake = state.status === 'recording' || state.status === 'save-failed';
  const text = strings.recorder;

  // Cancel, Android's back button and the iOS back swipe all arrive here.
  usePreventRemove(hasUnsavedTake || state.status === 'saving', () =>
    setStateAtLeaveRequest(state),
  );

  useEffect(() => {
    if (state.status === 'saved') {
      navigation.replace('Analysis', { projectId: state.projectId, recordingEnd: state.end });
    } else if (state.status === 'discarded') {
      navigation.goBack();
    }
  }, [navigation, state]);

  const importButton = (
    <Button
      label={text.importInstead}
      variant="secondary"
      onPress={() => navigation.replace('NewProject', { only: 'import' })}
    />
  );
  const audioButton = (
    <Button
      label={text.recordAudioInstead}
      variant="secondary"
      onPress={() => navigation.replace('Recorder', { kind: 'audio' })}
    />
  );
  const discardSheet = hasUnsavedTake && state === stateAtLeaveRequest && (
    <DiscardSheet
      isRecording={state.status === 'recording'}
      onDiscard={() => recorder.discardTake()}
      onClose={() => setStateAtLeaveRequest(undefined)}
    />
  );

  function renderTake(): ReactElement {
    if (state.status === 'failed' || state.status === 'save-failed') {
      return (
        <TakeFailure
          errorCode={state.errorCode}
          isTakeKept={hasUnsavedTake}
          onRetry={() => recorder.retryTake()}
        />
      );
    }
    return kind === 'audio' ? (
      <AudioRecorder recorder={recorder} />
    ) : (
      <PermissionGate name="camera" alternative={audioButton}>
        <VideoRecorder recorder={recorder} cameraRef={cameraRef} alternative={audioButton} />
      </PermissionGate>
    );
  }

  return (
    <SheetOverlay sheet={discardSheet}>
      <PermissionGate name="microphone" alternative={importButton}>
        <StorageGate kind={kind} onCancel={navigation.goBack}>
          {renderTake()}
        </StorageGate>
      </PermissionGate>
    </SheetOverlay>
  );
}
