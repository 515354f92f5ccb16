import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { useDevice } from '../../../context/app-context';
import { strings } from '../../../i18n';
import type { CameraFacing, CameraHandle } from '../../../native/camera-view';
import { STATUS_BAR_STYLES, type RootScreenProps } from '../../../navigation/routes';
import { DarkThemeProvider, useThemeName } from '../../../theme/ThemeProvider';
import { ThemeScope } from '../../../theme/ThemeScope';
import { NoticeScreen } from '../components/NoticeScreen';
import type { TakeRecorder } from '../take-recorder';
import { CameraControls } from './CameraControls';

interface VideoRecorderProps {
  recorder: TakeRecorder;
  cameraRef: Ref<CameraHandle>;
  /** A button for what works without a camera. */
  alternative: ReactElement;
}

export function VideoRecorder({
  recorder,
  cameraRef,
  alternative,
}: VideoRecorderProps): ReactElement {
  const { camera } = useDevice();
  const [facing, setFacing] = useState<CameraFacing>('front');
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'unavailable'>(
    'starting',
  );
  const navigation = useNavigation<RootScreenProps<'Recorder'>['navigation']>();
  const themeName = useThemeName();
  const isCameraShown = cameraStatus !== 'unavailable';

  useEffect(() => {
    if (isCameraShown) {
      navigation.setOptions({ statusBarStyle: STATUS_BAR_STYLES.dark });
      return () => navigation.setOptions({ statusBarStyle: STATUS_BAR_STYLES[themeName] });
    }
  }, [navigation, isCameraShown, themeName]);

  function flipCamera(): void {
    setFacing(facing === 'front' ? 'back' : 'front');
    setCameraStatus('starting');
  }

  if (!isCameraShown) {
    return (
      <NoticeScreen>
        <ErrorNotice errorCode="camera-unavailable">
          <Button label={strings.recorder.useOtherCamera} onPress={flipCamera} />
          {alternative}
        </ErrorNotice>
      </NoticeScreen>
    );
  }

  return (
    <DarkThemeProvider>
      <ThemeScope>
        <View className="absolute inset-0 bg-black">
          <camera.View
            ref={cameraRef}
            facing={facing}
            onReady={() => setCameraStatus('ready')}
            onUnavailable={() => setCameraStatus('unavailable')}
          />
        </View>
        <CameraControls
          recorder={recorder}
          isCameraReady={cameraStatus === 'ready'}
          onFlip={flipCamera}
        />
      </ThemeScope>
    </DarkThemeProvider>
  );
}
