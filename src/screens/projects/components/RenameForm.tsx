import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { strings } from '../../../i18n';
import type { RenameFormState } from '../hooks/useRenameForm';

export function RenameForm({ form }: { form: RenameFormState }): ReactElement {
  return (
    <>
      <TextField
        label={strings.projects.rename.label}
        errorMessage={form.errorMessage}
        returnKeyType="done"
        submitBehavior="submit"
        value={form.name}
        onChangeText={form.setName}
        onSubmitEditing={form.submitForm}
      />
      <Button label={strings.projects.rename.save} onPress={form.submitForm} />
    </>
  );
}
