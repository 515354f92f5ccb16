import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { strings } from '../i18n';
import { Icon } from './Icon';
import { Text } from './Text';

const ENTRY_OFFSET = 48;
const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const MIN_EDGE_PADDING = 16;

export interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop, a drag down on the header and Android's back button. */
  onClose(): void;
  /** Scrolls if it overflows, with 12 pt between the children. */
  children: ReactNode;
  /** Stays visible below the children. */
  footer?: ReactNode;
}

/** A bottom sheet with its backdrop: the root of a `transparentModal` route or a `ModalSheet`. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));

  useAndroidBack(onClose);
  useEffect(() => {
    offset.value = withTiming(0);
  }, [offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      offset.value = Math.max(0, event.translationY);
    },
    onDeactivate: () => {
      'worklet';
      if (offset.value > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      offset.value = withTiming(0);
    },
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-black/60"
        onPress={() => onClose()}
      />
      <Animated.View
        style={[styles.panel, { marginTop: insets.top + MIN_EDGE_PADDING }, offsetStyle]}
      >
        <View
          aria-modal
          className="shrink rounded-t-3xl bg-background"
          style={{ paddingBottom: Math.max(insets.bottom, MIN_EDGE_PADDING) }}
          onAccessibilityEscape={onClose}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="pb-2 pl-4 pr-2 pt-2">
              <View className="h-[5px] w-9 self-center rounded-full bg-inactive/50" />
              <View className="mt-1.5 flex-row items-center">
                <Text role="heading" variant="heading" numberOfLines={1} className="flex-1">
                  {title}
                </Text>
                <CloseButton onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="gap-3 px-4"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function CloseButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={strings.common.close}
      className="h-11 w-11 items-center justify-center active:opacity-60"
      onPress={() => onPress()}
    >
      <View className="h-[30px] w-[30px] items-center justify-center rounded-full bg-control">
        <Icon icon={X} size={16} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: { flexShrink: 1 },
});
