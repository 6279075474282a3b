import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resume } from '@/app/navigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';

import type { MeetingLookup } from '../hooks/useMeeting';

export function MissingMeeting({ lack, retry }: MeetingLookup): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('meetings.title')}>
      {lack === 'loading' && <Spinner />}
      {lack === 'deleted' && (
        <EmptyState icon="calendar-remove-outline" title={t('meetings.ended.deleted')}>
          <Button kind="outline" label={t('meetings.detail.toAgenda')} onPress={resume} />
        </EmptyState>
      )}
      {lack === 'notSaved' && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('meetings.detail.notSaved')}
          hint={t('meetings.detail.notSavedHint')}>
          <Button kind="outline" label={t('common.tryAgain')} onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
