import { memo, type ReactNode, useCallback } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** A form re-renders at each change to any of its fields, and Paper's input is slow to render. */
const MemoizedTextField = memo(TextField);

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
  const { onChange } = field;
  const { multiline } = rest;
  const handleChangeText = useCallback(
    // Text pasted from a spreadsheet cell can end in a tab or a line break.
    (text: string) => onChange(multiline ? text : text.replace(/[\t\r\n]+/g, ' ')),
    [onChange, multiline]
  );
  return (
    <MemoizedTextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      {...rest}
    />
  );
}
