import type { ComponentProps, ReactNode } from 'react';

import { CommissionChip } from './CommissionChip';
import { Touchable, type TouchableProps } from './Touchable';

type CommissionChipButtonProps = ComponentProps<typeof CommissionChip> & TouchableProps;

export function CommissionChipButton({
  commission,
  icon,
  ...rest
}: CommissionChipButtonProps): ReactNode {
  return (
    <Touchable className="min-h-11 max-w-full justify-center rounded-2xl py-1" {...rest}>
      <CommissionChip commission={commission} icon={icon} />
    </Touchable>
  );
}
