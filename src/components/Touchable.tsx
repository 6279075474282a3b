import { clsx } from 'clsx';
import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** Anything that can be tapped. It dims while it is pressed. */
export function Touchable({
  role = 'button',
  className,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  // React Native for Web gives the space bar to buttons only; checkboxes and radios need it too.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      className={clsx('active:opacity-60', className)}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
    />
  );
}
