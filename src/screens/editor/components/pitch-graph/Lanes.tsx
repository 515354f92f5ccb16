import { range } from 'es-toolkit/math/range';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  getScalePitchClasses,
  SEMITONES_PER_OCTAVE,
  type MusicalKey,
} from '../../../../audio/scales';
import { Text } from '../../../../components/Text';
import { formatNote } from '../../../../i18n/format';
import { useMusicalKey, usePlaybackState } from '../../editor-context';
import { getLaneFrame, type GraphScale } from './graph-geometry';
import { selectLabeledClasses } from './lane-labels';

/** C1 to C7: the tracked range, and the octave by which Force can leave it. */
const LANE_PITCHES = range(24, 97);

/** Lanes are wider than the screen, so that they still cross it while a pinch shrinks them. */
const LANE_WIDTH_FACTOR = 2;

function listLanePitches(pitchClasses: number[]): number[] {
  return LANE_PITCHES.filter(midi => pitchClasses.includes(midi % SEMITONES_PER_OCTAVE));
}

/** One band for each note of the scale. The labels come last, so that no band covers one. */
export const Lanes = memo(({ scale }: { scale: GraphScale }): ReactElement => {
  const musicalKey = useMusicalKey();
  const width = useWindowDimensions().width * LANE_WIDTH_FACTOR;
  const pitchClasses = getScalePitchClasses(musicalKey);
  const labeledClasses = selectLabeledClasses(pitchClasses, scale.pointsPerSemitone);

  return (
    <>
      {listLanePitches(pitchClasses).map(midi => (
        <View
          key={midi}
          testID={`lane-${midi}`}
          className="absolute border-y-[0.5px] border-canvas bg-foreground/5"
          style={[getLaneFrame(midi, scale), { width }]}
        />
      ))}
      {listLanePitches(labeledClasses).map(midi => (
        <View
          key={midi}
          className="absolute flex-row items-center pl-2.5"
          style={[getLaneFrame(midi, scale), { width }]}
        >
          <LaneLabel midi={midi} musicalKey={musicalKey} />
        </View>
      ))}
    </>
  );
});

function LaneLabel({ midi, musicalKey }: { midi: number; musicalKey: MusicalKey }): ReactElement {
  const isCurrent = usePlaybackState(({ readout }) => readout.pitch?.targetMidi === midi);
  return (
    // The fixed line can be higher than its lane. Scaled text would overlap the next label.
    <Text
      variant="lane"
      color={isCurrent ? 'foreground' : 'muted'}
      allowFontScaling={false}
      className="mt-px h-4 leading-4"
    >
      {formatNote(midi, musicalKey)}
    </Text>
  );
}
