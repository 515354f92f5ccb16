import type { HybridObject } from 'react-native-nitro-modules';

import type * as AudioModule from '../../modules/audio-engine/src';

export type * from '../../modules/audio-engine/src';

/** A spec without the members that Nitro adds, so that a plain object can implement it. */
type OwnMethods<Spec> = Omit<Spec, keyof HybridObject<{}>>;

export type DspEngine = OwnMethods<AudioModule.DspEngine>;
export type MediaPlatform = OwnMethods<AudioModule.MediaPlatform>;
