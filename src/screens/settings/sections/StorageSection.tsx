import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionRow } from '../../../components/ActionRow';
import { Banner } from '../../../components/Banner';
import { ConfirmNotice } from '../../../components/ConfirmNotice';
import { ModalSheet } from '../../../components/ModalSheet';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useProjectServices } from '../../../context/app-context';
import { strings } from '../../../i18n';
import { formatBytes } from '../../../i18n/format';
import { getErrorCode, type ErrorCode } from '../../../native/errors';

export function StorageSection(): ReactElement {
  const { library, storage } = useProjectServices();
  const text = strings.settings.storage;
  const projectCount = useStore(library.store, ({ projects }) => projects.length);
  const [usedText, setUsedText] = useState(text.measuring);
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const isDeleting = step === 'deleting';

  useEffect(() => {
    if (!isDeleting) {
      storage.measureUsedBytes().then(
        byteCount => setUsedText(formatBytes(byteCount)),
        () => setUsedText(strings.settings.storage.unavailable),
      );
    }
  }, [storage, isDeleting]);

  function deleteAllProjects(): void {
    setStep('deleting');
    setErrorCode(undefined);
    library
      .deleteAllProjects()
      .catch(error => setErrorCode(getErrorCode(error)))
      .finally(() => setStep('idle'));
  }

  return (
    <>
      <Section title={text.title}>
        <Row label={text.used} description={text.formatProjectCount(projectCount)}>
          <Text color="muted">{isDeleting ? text.deleting : usedText}</Text>
        </Row>
        {projectCount > 0 && !isDeleting ? (
          <ActionRow
            label={text.deleteAll}
            labelColor="error"
            onPress={() => setStep('confirming')}
          />
        ) : (
          <Row label={text.deleteAll} labelColor="muted" />
        )}
        {errorCode && <Banner tone="error" className="m-3" {...strings.errors[errorCode]} />}
      </Section>
      {step === 'confirming' && (
        <ModalSheet title={text.formatProjectCount(projectCount)} onClose={() => setStep('idle')}>
          <ConfirmNotice
            {...strings.settings.confirmDeleteAll}
            onConfirm={deleteAllProjects}
            onCancel={() => setStep('idle')}
          />
        </ModalSheet>
      )}
    </>
  );
}
