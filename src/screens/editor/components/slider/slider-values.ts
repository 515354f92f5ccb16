import type { Settings } from '../../../../audio/settings';
import { strings } from '../../../../i18n';
import { formatDb } from '../../../../i18n/format';
import type { ProjectSession } from '../../../../projects/services';
import type { SliderName, SliderUnit } from './slider-specs';

export function getSliderValue({ tune, mix }: Settings, name: SliderName): number {
  return { ...tune, ...mix }[name];
}

export function setSliderValue(session: ProjectSession, name: SliderName, value: number): void {
  const { settings } = session.store.getState();
  // Most touch events of a slow drag stay within one step.
  if (value === getSliderValue(settings, name)) {
    return;
  }
  if (name in settings.tune) {
    session.updateTune({ [name]: value });
  } else {
    session.updateMix({ [name]: value });
  }
}

export function formatSliderValue(value: number, unit: SliderUnit): string {
  return unit === 'db' ? formatDb(value) : `${value}${strings.controls.unitSuffixes[unit]}`;
}
