import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { dismissFarewell, useSessions } from '@/stores/sessions';

/** Says why the device is no longer in a project, or no longer holds its name. */
export function FarewellDialog(): ReactNode {
  const { t } = useTranslation();
  const farewell = useSessions(({ farewells }) => farewells[0]);
  if (!farewell) return null;
  return (
    <Dialog
      title={farewell.projectName}
      message={t(`common.ended.${farewell.reason}`)}
      dismissLabel={t('common.ok')}
      onDismiss={dismissFarewell}
    />
  );
}
