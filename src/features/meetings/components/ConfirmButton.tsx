import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';

interface ConfirmButtonProps extends Pick<ButtonProps, 'onPress' | 'busy' | 'disabled'> {
  anyway: boolean;
}

export function ConfirmButton({ anyway, ...rest }: ConfirmButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      kind={anyway ? 'danger' : 'primary'}
      label={t(anyway ? 'conflicts.confirm.anyway' : 'conflicts.confirm.plain')}
      {...rest}
    />
  );
}
