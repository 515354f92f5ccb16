import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../haptics';

export const haptics: Haptics = {
  playTick: () => trigger('selection'),
};
