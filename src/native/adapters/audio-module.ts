import { NitroModules } from 'react-native-nitro-modules';

import type { DspEngine, MediaPlatform } from '../../../modules/audio-engine/src';

// A hybrid object's methods need their `this`: never destructure or spread these.
export const dspEngine = NitroModules.createHybridObject<DspEngine>('DspEngine');
export const mediaPlatform = NitroModules.createHybridObject<MediaPlatform>('MediaPlatform');
