import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { WriteNotice } from '@/components/WriteNotice';
import { useLeaveProject } from '@/features/settings/hooks/useLeaveProject';
import { useOffline } from '@/stores/connection';
import { hasName, type Session } from '@/stores/sessions';

/** The cross beside a half-joined project, and its question. */
export function RemoveProject({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const leave = useLeaveProject(session);
  const [asking, setAsking] = useState(false);
  const project = session.projectName;
  const needsServer = hasName(session);
  return (
    <>
      <IconButton
        icon="close"
        label={t('join.welcome.removeNamed', { project })}
        className="mr-1.5"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('join.welcome.removeTitle', { project })}
          message={t('join.welcome.removeMessage')}
          notice={needsServer && <WriteNotice error={leave.error} />}
          confirm={{
            kind: 'danger',
            label: t('join.welcome.remove'),
            busy: leave.isPending,
            disabled: needsServer && offline,
            onPress: leave.mutate,
          }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
