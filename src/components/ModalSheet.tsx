import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '../theme/ThemeScope';
import { Sheet, type SheetProps } from './Sheet';

/**
 * A `Sheet` without a route: it is open while it is mounted. iOS cannot present one modal while it
 * dismisses another, so change the children of one ModalSheet instead of swapping two.
 */
export function ModalSheet(props: SheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => props.onClose()}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <Sheet {...props} />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
