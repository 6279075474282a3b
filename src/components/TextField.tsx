import { clsx } from 'clsx';
import {
  type ComponentType,
  createContext,
  type ReactNode,
  type Ref,
  useContext,
  useId,
} from 'react';
import {
  TextInput as NativeInput,
  type TextInputProps as NativeInputProps,
  View,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { usePalette } from '@/theme/usePalette';

import { FieldError } from './FieldError';

/** The plain input that fields are drawn around. A sheet supplies its own. */
export const InputContext = createContext<ComponentType<NativeInputProps>>(NativeInput);

export interface TextFieldProps extends Omit<TextInputProps, 'error' | 'label' | 'ref'> {
  label: string;
  error?: string | null;
  ref?: Ref<NativeInput>;
}

export function TextField({ label, error, className, style, ...rest }: TextFieldProps): ReactNode {
  const { card } = usePalette();
  const Input = useContext(InputContext);
  const errorId = useId();
  return (
    <View className={clsx('gap-1', className)}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        error={Boolean(error)}
        outlineStyle={{ borderRadius: 12 }}
        style={[{ backgroundColor: card }, style]}
        render={(props) => <Input {...props} style={[props.style, { minWidth: 0 }]} />}
        {...rest}
      />
      <FieldError id={errorId} message={error} />
    </View>
  );
}
