import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form. Text past a limit gets an error; it is never cut. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      // A cell pasted from a spreadsheet brings a tab or a line end with it.
      onChangeText={(text) =>
        field.onChange(rest.multiline ? text : text.replace(/[\t\r\n]+/g, ' '))
      }
      onBlur={field.onBlur}
      {...rest}
    />
  );
}
