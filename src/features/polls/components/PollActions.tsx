import { mayClosePoll, type Poll } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmWrite } from '@/components/ConfirmWrite';
import { useProject } from '@/features/project/hooks/useProject';
import { useOffline } from '@/stores/connection';

import { useClosePoll } from '../hooks/useClosePoll';
import { useDeletePoll } from '../hooks/useDeletePoll';

export function PollActions({ poll, closed }: { poll: Poll; closed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { schedule, me } = useProject();
  const offline = useOffline();
  const writes = { closing: useClosePoll(poll.id), deletion: useDeletePoll(poll.id) };
  const [asking, setAsking] = useState<keyof typeof writes | null>(null);

  return (
    <View className="mt-2 gap-1">
      {!closed && mayClosePoll(schedule.seating, poll, me.id) && (
        <Button
          kind="outline"
          icon="lock-outline"
          label={t('polls.closing.action')}
          disabled={offline}
          onPress={() => setAsking('closing')}
        />
      )}
      <Button
        kind="dangerText"
        label={t('polls.deletion.action')}
        disabled={offline}
        onPress={() => setAsking('deletion')}
      />
      {asking && (
        <ConfirmWrite
          title={t(`polls.${asking}.title`)}
          message={t(`polls.${asking}.message`)}
          label={t(`polls.${asking}.action`)}
          kind={asking === 'closing' ? 'primary' : 'danger'}
          write={writes[asking]}
          onDismiss={() => setAsking(null)}
        />
      )}
    </View>
  );
}
