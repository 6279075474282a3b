import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWrite } from '@/components/ConfirmWrite';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useProject } from '@/features/project/hooks/useProject';
import { useOffline } from '@/stores/connection';

interface ConfirmedRowProps {
  action: 'leave' | 'regenerate' | 'deletion';
  icon: IconName;
  kind: 'primary' | 'danger';
  write: UseMutationResult<unknown, Error, void>;
}

/** A row whose action is taken only after a question. */
export function ConfirmedRow({ action, icon, kind, write }: ConfirmedRowProps): ReactNode {
  const { t } = useTranslation();
  const { me, snapshot } = useProject();
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  const facts = { project: snapshot.project.name, code: snapshot.project.code, name: me.firstName };
  const label = t(`settings.${action}.action`);

  return (
    <>
      <Row
        title={label}
        tone={kind === 'danger' ? 'danger' : 'ink'}
        leading={<Icon name={icon} tone={kind} />}
        trailing={null}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmWrite
          title={t(`settings.${action}.title`, facts)}
          message={t(`settings.${action}.message`, facts)}
          label={label}
          kind={kind}
          write={write}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
