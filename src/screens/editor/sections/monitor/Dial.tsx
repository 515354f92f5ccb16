import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spellNote } from '../../../../audio/note-names';
import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { formatCents, formatNote } from '../../../../i18n/format';
import { useMusicalKey, usePlaybackState } from '../../editor-context';
import { DIAL_HEIGHT, DIAL_SIZE, MAX_DIAL_CENTS } from './dial-geometry';
import { AUDIBLE_CENTS_FIELDS, DialFace } from './DialFace';

/** The dial scales as one picture, so its text ignores the system's text size. */
export function Dial({ height }: { height: number }): ReactElement {
  const scale = height / DIAL_HEIGHT;
  return (
    <View className="overflow-hidden" style={{ width: DIAL_SIZE * scale, height }}>
      <View style={[styles.square, { transform: [{ scale }] }]}>
        <DialFace />
        <View aria-hidden className="absolute inset-x-1.5 top-[92px] flex-row justify-between">
          {[-MAX_DIAL_CENTS, MAX_DIAL_CENTS].map(cents => (
            <Text key={cents} allowFontScaling={false} variant="axis" color="muted">
              {formatCents(cents)}
            </Text>
          ))}
        </View>
        <CurrentNote />
      </View>
    </View>
  );
}

/** Also carries the needle's value for screen readers. */
function CurrentNote(): ReactElement {
  const musicalKey = useMusicalKey();
  const reading = usePlaybackState(
    ({ readout: { pitch }, source }) =>
      pitch && { midi: pitch.targetMidi, cents: Math.round(pitch[AUDIBLE_CENTS_FIELDS[source]]) },
  );
  const note = reading && spellNote(reading.midi, musicalKey);
  const text = strings.editor.monitor;

  return (
    <View
      accessible
      role="meter"
      aria-label={text.dial}
      aria-valuemin={-MAX_DIAL_CENTS}
      aria-valuemax={MAX_DIAL_CENTS}
      aria-valuenow={clamp(reading?.cents ?? 0, -MAX_DIAL_CENTS, MAX_DIAL_CENTS)}
      aria-valuetext={
        reading
          ? `${formatNote(reading.midi, musicalKey)}, ${formatCents(reading.cents)}`
          : text.noNote
      }
      className="absolute inset-x-0 top-11 h-14 items-center justify-center"
    >
      <Text allowFontScaling={false} variant="display" color={note ? 'foreground' : 'muted'}>
        {note?.name ?? text.noValue}
        <Text allowFontScaling={false} variant="subheading" color="muted">
          {note?.octave}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: DIAL_SIZE, height: DIAL_SIZE, transformOrigin: 'left top' },
});
