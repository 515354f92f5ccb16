import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import type { EditorTabRoutes } from '../routes';

const TAB_ICONS = { Tune: AudioWaveform, Mix: SlidersVertical };

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" className="mt-0.5 flex-row">
      {state.routes.map((route, index) => {
        const name = route.name as keyof EditorTabRoutes;
        const color = index === state.index ? 'tuned' : 'muted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            className="min-h-11 flex-1 items-center justify-end active:opacity-60"
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <Icon icon={TAB_ICONS[name]} color={color} size={22} />
            <Text variant="badge" color={color}>
              {strings.editor.tabs[name]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
