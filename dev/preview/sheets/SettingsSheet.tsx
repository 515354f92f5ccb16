import type { ReactElement } from 'react';

import type { PermissionName } from '../../../src/native/permissions';
import type { PhoneSettings } from '../server/phone-settings';
import { Sheet } from './Sheet';

interface SettingsSheetProps {
  settings: PhoneSettings;
  onChange(changes: Partial<PhoneSettings>): void;
  onClose(): void;
}

const PERMISSION_ROWS: { name: PermissionName; label: string }[] = [
  { name: 'microphone', label: 'Microphone' },
  { name: 'camera', label: 'Camera' },
  { name: 'readPhotos', label: 'See Photos' },
  { name: 'savePhotos', label: 'Add to Photos' },
];

const ALMOST_FULL_FREE_BYTES = 1_000_000;

export function SettingsSheet({ settings, onChange, onClose }: SettingsSheetProps): ReactElement {
  return (
    <Sheet title="Phone settings" closeLabel="Done" onClose={onClose}>
      <section>
        {PERMISSION_ROWS.map(({ name, label }) => (
          <label key={name}>
            <span>{label}</span>
            <select
              defaultValue={settings[name]}
              onChange={event => onChange({ [name]: event.target.value })}
            >
              <option value="granted">Allowed</option>
              {name === 'readPhotos' && <option value="limited">Limited</option>}
              <option value="denied">Not allowed</option>
            </select>
          </label>
        ))}
      </section>
      <p>Your browser must also allow the microphone and the camera, from its address bar.</p>
      <section>
        <label>
          <span>Storage almost full</span>
          <input
            type="checkbox"
            defaultChecked={settings.freeBytes !== undefined}
            onChange={event =>
              onChange({ freeBytes: event.target.checked ? ALMOST_FULL_FREE_BYTES : undefined })
            }
          />
        </label>
      </section>
    </Sheet>
  );
}
