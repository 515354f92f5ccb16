import type { SharedValue } from 'react-native-reanimated';

import { createRequiredContext } from '../../../../context/required-context';

/** The Tune tab writes its scroll offset here, and the monitor's graph collapses by that distance. */
export const [ScrollOffsetContext, useScrollOffset] =
  createRequiredContext<SharedValue<number>>('ScrollOffsetContext');
