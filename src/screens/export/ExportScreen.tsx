import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { PrivacyNote } from '../../components/PrivacyNote';
import { Sheet } from '../../components/Sheet';
import { strings } from '../../i18n';
import { useSession } from '../editor/editor-context';
import { useEditorNavigation } from '../editor/routes';
import { ExportSummary } from './components/ExportSummary';
import { useExport } from './hooks/useExport';
import { EXPORT_FORMATS, ExportChoices } from './sections/ExportChoices';
import { ExportStatus } from './sections/ExportStatus';

export function ExportScreen(): ReactElement {
  const { goBack } = useEditorNavigation();
  const { kind } = useSession().project;
  const [format, setFormat] = useState(EXPORT_FORMATS[kind][0]);
  const { state, startExport, resetTask } = useExport();
  const { title, privacy } = strings.exportSheet;
  const choices = (
    <ExportChoices format={format} onSelectFormat={setFormat} onExport={startExport} />
  );

  if (!state) {
    return (
      <Sheet title={title} onClose={goBack}>
        <ExportSummary format={format} />
        {choices}
        <PrivacyNote message={privacy} />
      </Sheet>
    );
  }

  if (state.status === 'failed' && state.errorCode === 'photos-denied') {
    return (
      <Sheet title={title} footer={<OpenSettingsButton />} onClose={goBack}>
        <Banner tone="warning" {...strings.errors[state.errorCode]} />
        {choices}
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={goBack}>
      <ExportStatus
        state={state}
        onRetry={() => startExport(state.request)}
        onReset={resetTask}
        onDone={goBack}
      />
    </Sheet>
  );
}
