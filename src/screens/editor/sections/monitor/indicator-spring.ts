/** Critically damped at about 10 Hz: it smooths jitter between frames and still follows vibrato. */
export const INDICATOR_SPRING = { mass: 1, stiffness: 3600, damping: 120 };
