import { computeMonitorLayout } from '../../../../../src/screens/editor/sections/monitor/monitor-layout';

const SMALL_PHONE = { content: 'pitch', windowWidth: 320, windowHeight: 568 };

it('puts a portrait video beside the graph', () => {
  expect(computeMonitorLayout({ ...SMALL_PHONE, aspectRatio: 9 / 16 }).isVideoBesideGraph).toBe(
    true,
  );
});

it('puts a landscape video above the graph', () => {
  expect(computeMonitorLayout({ ...SMALL_PHONE, aspectRatio: 16 / 9 }).isVideoBesideGraph).toBe(
    false,
  );
});

it.each([undefined, 9 / 16, 1, 21 / 9])(
  'takes at most 30 percent of a small phone at aspect ratio %s',
  aspectRatio => {
    const { panelHeight, graphHeight } = computeMonitorLayout({ ...SMALL_PHONE, aspectRatio });

    expect(panelHeight + graphHeight).toBeLessThanOrEqual(0.3 * SMALL_PHONE.windowHeight);
  },
);
