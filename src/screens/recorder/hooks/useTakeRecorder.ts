import { useEffect, useState, type RefObject } from 'react';

import { useDevice, useProjectServices } from '../../../context/app-context';
import { formatDefaultName } from '../../../i18n/dates';
import type { CameraHandle } from '../../../native/camera-view';
import type { MediaKind } from '../../../native/document-picker';
import { createCameraSource, createMicrophoneSource } from '../capture-source';
import { TakeRecorder } from '../take-recorder';

/** `kind` must not change while the component is mounted. */
export function useTakeRecorder(
  kind: MediaKind,
  cameraRef: RefObject<CameraHandle | null>,
): TakeRecorder {
  const { mediaPlatform } = useDevice();
  const { importer } = useProjectServices();
  const [recorder] = useState(() => {
    const source =
      kind === 'video'
        ? createCameraSource(mediaPlatform, cameraRef)
        : createMicrophoneSource(mediaPlatform);
    return new TakeRecorder(source, () =>
      importer.createRecordingDraft(kind, formatDefaultName(kind)),
    );
  });

  useEffect(() => () => recorder.close(), [recorder]);

  return recorder;
}
