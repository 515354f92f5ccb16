import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type FieldError } from 'react-hook-form';
import * as z from 'zod';

import { useProjectServices } from '../../../context/app-context';
import { strings } from '../../../i18n';
import { getErrorCode } from '../../../native/errors';
import { MAX_NAME_LENGTH, projectNameSchema } from '../../../projects/project';
import type { ProjectSummary } from '../../../projects/services';

const formSchema = z.object({ name: projectNameSchema });

export interface RenameFormState {
  name: string;
  isDirty: boolean;
  errorMessage: string | undefined;
  setName(name: string): void;
  submitForm(): void;
}

function getErrorMessage(error: FieldError | undefined): string | undefined {
  switch (error?.type) {
    case 'too_small':
      return strings.projects.rename.blank;
    case 'too_big':
      return strings.projects.rename.formatTooLong(MAX_NAME_LENGTH);
    default:
      return error?.message;
  }
}

export function useRenameForm(project: ProjectSummary, onRenamed: () => void): RenameFormState {
  const { library } = useProjectServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: project.name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      if (name !== project.name) {
        await library.renameProject(project.id, name);
      }
      onRenamed();
    } catch (error) {
      const { title, message } = strings.errors[getErrorCode(error)];
      setError('name', { message: `${title} ${message}` });
    }
  });

  return {
    name: field.value,
    isDirty: fieldState.isDirty,
    errorMessage: getErrorMessage(fieldState.error),
    setName: field.onChange,
    submitForm: () => submitForm(),
  };
}
