import { selectLabeledClasses } from '../../../../../src/screens/editor/components/pitch-graph/lane-labels';

const C_MAJOR = [0, 2, 4, 5, 7, 9, 11];

it('labels every lane that is as high as a label', () => {
  expect(selectLabeledClasses(C_MAJOR, 11)).toEqual(C_MAJOR);
});

it('labels only one of two low lanes that are a semitone apart', () => {
  expect(selectLabeledClasses(C_MAJOR, 7)).toEqual([0, 2, 4, 7, 9]);
});
