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
  Text as NativeText,
  TextInput as NativeInput,
  type TextInputProps as NativeInputProps,
  View,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { getTextSize } from '@/theme/fontScale';
import { usePalette } from '@/theme/usePalette';

import { FieldError } from './FieldError';
import { MAX_LABEL_FONT_SCALE, useFieldGrowth } from './useFieldGrowth';

/** The default input height of Paper's outlined field. */
const INPUT_HEIGHT = 48;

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
  const { extraHeight, extraMarginTop } = useFieldGrowth();
  const height = rest.multiline ? undefined : INPUT_HEIGHT + extraHeight;
  // Not set in `style`: Paper would then scale the floating label down to a fixed 12 points.
  const textSize = getTextSize('body');
  const labelSize = { fontSize: getTextSize('body', MAX_LABEL_FONT_SCALE).fontSize };
  return (
    <View className={clsx('gap-1', className)} style={{ paddingTop: extraMarginTop }}>
      <TextInput
        mode="outlined"
        label={
          <NativeText maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={labelSize}>
            {label}
          </NativeText>
        }
        // On iOS, a `lineHeight` moves the text of a single-line input off its vertical centre.
        contentStyle={rest.multiline ? textSize : { fontSize: textSize.fontSize }}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        error={Boolean(error)}
        outlineStyle={{ borderRadius: 12 }}
        style={[{ backgroundColor: card, height }, style]}
        render={(props) => <Input {...props} style={[props.style, { minWidth: 0 }]} />}
        {...rest}
      />
      <FieldError id={errorId} message={error} />
    </View>
  );
}
