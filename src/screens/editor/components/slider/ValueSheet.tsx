import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Columns';
import { ModalSheet } from '../../../../components/ModalSheet';
import { TextField } from '../../../../components/TextField';
import { strings } from '../../../../i18n';
import { useSession } from '../../editor-context';
import { getSliderSpec, type SliderName } from './slider-specs';
import { getSliderValue, setSliderValue } from './slider-values';
import { createValueFormSchema, formatRange } from './value-form';

/** The iOS number pads have no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface ValueSheetProps {
  name: SliderName;
  onClose(): void;
}

/** The number field of a slider. */
export function ValueSheet({ name, onClose }: ValueSheetProps): ReactElement {
  const session = useSession();
  const spec = getSliderSpec(name);
  const text = strings.controls;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createValueFormSchema(spec)),
    defaultValues: { value: String(getSliderValue(session.store.getState().settings, name)) },
  });
  const { field, fieldState } = useController({ control, name: 'value' });

  function applyValue(value: number): void {
    setSliderValue(session, name, value);
    onClose();
  }

  const submitForm = handleSubmit(({ value }) => applyValue(value));
  const footer = (
    <Columns className="gap-2">
      <Button
        label={text.reset}
        variant="secondary"
        onPress={() => applyValue(spec.defaultValue)}
      />
      <Button label={text.apply} onPress={submitForm} />
    </Columns>
  );

  return (
    <ModalSheet title={text.sliders[name]} footer={footer} onClose={onClose}>
      <TextField
        autoCorrect={false}
        label={text.formatValueLabel(formatRange(spec))}
        errorMessage={fieldState.error?.message}
        keyboardType={spec.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
    </ModalSheet>
  );
}
