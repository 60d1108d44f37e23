import type { ComponentProps } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { TextField } from '@/components/TextField';

const DEFAULT_MAX_LENGTH = 80;

type Props<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name'> &
  ComponentProps<typeof TextField> & {
    /** Makes the field required, with this error while it is blank. */
    blankMessage?: string;
  };

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  blankMessage,
  ...fieldProps
}: Props<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (text) => (String(text).trim() ? undefined : blankMessage) },
  });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
      maxLength={DEFAULT_MAX_LENGTH}
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
