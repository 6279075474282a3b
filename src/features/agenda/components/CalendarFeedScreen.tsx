import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { WriteDialog } from '@/components/WriteDialog';
import { WriteNotice } from '@/components/WriteNotice';
import { useProject } from '@/features/project/hooks/useProject';
import { useOffline } from '@/stores/connection';
import { say } from '@/stores/snackbar';

import { useCalendarFeed, useChangeFeed } from '../hooks/useCalendarFeed';
import { FeedAddress } from './FeedAddress';

const FACTS = [
  ['mine', 'account-outline'],
  ['pace', 'update'],
  ['secret', 'lock-outline'],
] as const;

function RevokeDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const revocation = useChangeFeed();
  const onSuccess = (): void => {
    onDismiss();
    say(t('agenda.feed.revoked'));
  };
  return (
    <WriteDialog
      title={t('agenda.feed.revokeTitle')}
      message={t('agenda.feed.revokeMessage')}
      write={revocation}
      confirm={{
        kind: 'danger',
        label: t('agenda.feed.revokeConfirm'),
        onPress: () => revocation.mutate('revoke', { onSuccess }),
      }}
      onDismiss={onDismiss}
    />
  );
}

export function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useProject().snapshot.project;
  const offline = useOffline();
  const { exists, url } = useCalendarFeed();
  const creation = useChangeFeed();
  const [revoking, setRevoking] = useState(false);

  const create = (
    <>
      <WriteNotice error={creation.error} />
      <Button
        label={t('agenda.feed.create')}
        busy={creation.isPending}
        disabled={offline}
        onPress={() => creation.mutate('create')}
      />
    </>
  );

  return (
    <Screen title={t('agenda.feed.title')} subtitle={name} footer={!url && create}>
      {url ? (
        <>
          <Banner tone="primary" icon="update" text={t('agenda.feed.pace')}>
            <Text variant="small">{t('agenda.feed.paceDetail')}</Text>
          </Banner>
          <FeedAddress url={url} name={name} />
          <Text variant="small" tone="muted" className="mt-2 text-center">
            {t('agenda.feed.secretDetail')}
          </Text>
        </>
      ) : (
        <>
          <EmptyState
            icon="calendar-sync-outline"
            title={t('agenda.feed.pitch')}
            hint={t('agenda.feed.pitchDetail')}
          />
          <RowCard>
            {FACTS.map(([fact, icon]) => (
              <Row
                key={fact}
                title={t(`agenda.feed.${fact}`)}
                detail={t(`agenda.feed.${fact}Detail`)}
                leading={<Icon name={icon} tone="primary" />}
              />
            ))}
          </RowCard>
          {exists && !revoking && <Banner text={t('agenda.feed.lost')} />}
        </>
      )}
      {exists && (
        <Button
          kind="dangerText"
          label={t('agenda.feed.revoke')}
          disabled={offline}
          onPress={() => setRevoking(true)}
        />
      )}
      {revoking && <RevokeDialog onDismiss={() => setRevoking(false)} />}
    </Screen>
  );
}
