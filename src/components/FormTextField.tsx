import type { ComponentProps } from 'react';
import { type Control, Controller, type FieldValues, type Path } from 'react-hook-form';

import { TextField } from './TextField';

type Props<Values extends FieldValues> = ComponentProps<typeof TextField> & {
  control: Control<Values>;
  name: Path<Values>;
  /** Returns the error message of an invalid text. */
  validate?: (text: string) => string | undefined;
};

/** A `TextField` whose text and error belong to a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...fieldProps
}: Props<Values>) {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          errorMessage={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
