/** Around the card, and between it and the controls. */
export const MONITOR_MARGINS = { side: 16, bottom: 6 };

/** The card's height is fixed, so its text can grow only this much. */
export const MAX_MONITOR_FONT_SCALE = 1.15;

/** Below this window height, a full-size card would leave too little room for the controls. */
export const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** `stackedDial` has its readouts below it, because a landscape video leaves no room beside it. */
const REGULAR_HEIGHTS = { dial: 112, meters: 64, stackedDial: 120, graph: 104 };
const COMPACT_HEIGHTS = { dial: 84, meters: 60, stackedDial: 100, graph: 68 };

const MAX_PORTRAIT_ASPECT_RATIO = 0.9;

/** Of the card's width. */
const MAX_VIDEO_FRACTIONS = { besideGraph: 0.38, aboveGraph: 0.6 };

export interface MonitorOptions {
  /** `pitch` is the dial above the graph. */
  content: 'pitch' | 'meters';
  windowWidth: number;
  windowHeight: number;
  /** Undefined for an audio project. */
  aspectRatio?: number;
}

/** The expanded card. The graph's height collapses to 0 as the controls scroll. */
export interface MonitorLayout {
  content: MonitorOptions['content'];
  /** The panel holds the dial or the meters, to the right of any video. */
  panelWidth: number;
  panelHeight: number;
  graphHeight: number;
  /** 0 for an audio project. */
  videoWidth: number;
  /** True if the video spans the card's height; otherwise it is as high as the panel. */
  isVideoBesideGraph: boolean;
}

export function computeMonitorLayout({
  content,
  windowWidth,
  windowHeight,
  aspectRatio = 0,
}: MonitorOptions): MonitorLayout {
  const heights = windowHeight < MIN_REGULAR_WINDOW_HEIGHT ? COMPACT_HEIGHTS : REGULAR_HEIGHTS;
  const cardWidth = windowWidth - 2 * MONITOR_MARGINS.side;
  const hasVideo = aspectRatio > 0;
  const hasGraph = content === 'pitch';
  const isVideoBesideGraph = hasVideo && hasGraph && aspectRatio < MAX_PORTRAIT_ASPECT_RATIO;
  const isVideoAboveGraph = hasVideo && hasGraph && !isVideoBesideGraph;

  const graphHeight = hasGraph ? heights.graph : 0;
  const contentHeight = hasGraph || hasVideo ? heights.dial : heights.meters;
  const panelHeight = isVideoAboveGraph ? heights.stackedDial : contentHeight;
  const videoWidth = isVideoBesideGraph
    ? Math.min(
        aspectRatio * (panelHeight + graphHeight),
        MAX_VIDEO_FRACTIONS.besideGraph * cardWidth,
      )
    : Math.min(aspectRatio * panelHeight, MAX_VIDEO_FRACTIONS.aboveGraph * cardWidth);
  const panelWidth = cardWidth - videoWidth;
  return { content, panelWidth, panelHeight, graphHeight, videoWidth, isVideoBesideGraph };
}
