import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { TextButton } from '../../../components/TextButton';
import { useProjectServices } from '../../../context/app-context';
import { strings } from '../../../i18n';

/** Shown while the edits of a closed project exist only in memory. */
export function UnsavedEditsBanner(): ReactElement | null {
  const { unsavedEdits } = useProjectServices();
  const hasSaveFailed = useStore(unsavedEdits.store, statuses =>
    Object.values(statuses).includes('failed'),
  );
  // The Editor above this screen announces the same failure itself.
  const isFocused = useIsFocused();
  if (!hasSaveFailed || !isFocused) {
    return null;
  }
  return (
    <Banner tone="error" className="mx-4 mb-2" {...strings.projects.unsavedEdits}>
      <TextButton label={strings.common.tryAgain} onPress={unsavedEdits.saveAllProjects} />
    </Banner>
  );
}
