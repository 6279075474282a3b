import type { ComponentProps, ReactNode } from 'react';

import { CommissionChip } from './CommissionChip';
import { Touchable, type TouchableProps } from './Touchable';

/** Gives a chip a touch target 44 points tall. */
export const CHIP_TARGET_CLASSES = 'min-h-11 max-w-full justify-center rounded-2xl py-1';

type CommissionChipButtonProps = ComponentProps<typeof CommissionChip> & TouchableProps;

export function CommissionChipButton({
  commission,
  icon,
  ...rest
}: CommissionChipButtonProps): ReactNode {
  return (
    <Touchable className={CHIP_TARGET_CLASSES} {...rest}>
      <CommissionChip commission={commission} icon={icon} />
    </Touchable>
  );
}
