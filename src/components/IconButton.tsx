import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, className, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'size-11 items-center justify-center rounded-full',
        rest.disabled && 'opacity-40',
        className
      )}
      {...rest}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}
