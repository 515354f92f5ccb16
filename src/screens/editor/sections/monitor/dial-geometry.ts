/** The dial is drawn in a square of this size, whose lower part is empty and cropped. */
export const DIAL_SIZE = 148;
export const DIAL_HEIGHT = 112;
export const DIAL_RADIUS = 56;

/** The origin is the dial's center. */
export const DIAL_VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;

export const MAX_DIAL_CENTS = 50;
export const DEGREES_PER_CENT = 2;

export function getDialPoint(cents: number, radius: number): string {
  'worklet';
  const radians = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}

/** An SVG path along the dial's rim. The order of the two ends does not matter. */
export function createArcPath(firstCents: number, secondCents: number): string {
  'worklet';
  const start = getDialPoint(Math.min(firstCents, secondCents), DIAL_RADIUS);
  const end = getDialPoint(Math.max(firstCents, secondCents), DIAL_RADIUS);
  const largeArcFlag = Math.abs(secondCents - firstCents) * DEGREES_PER_CENT > 180 ? 1 : 0;
  return `M${start}A${DIAL_RADIUS} ${DIAL_RADIUS} 0 ${largeArcFlag} 1 ${end}`;
}
