import type { Meeting } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '@/components/RadioRow';
import { Text } from '@/components/Text';
import { WriteDialog } from '@/components/WriteDialog';
import { formatDayOfMonth } from '@/i18n/format';
import { failedWith } from '@/services/api/ApiError';
import { say } from '@/stores/snackbar';

import { useCancelMeeting } from '../hooks/useCancelMeeting';
import { MeetingSummaryBox } from './MeetingSummaryBox';

interface CancelDialogProps {
  meeting: Meeting;
  following: readonly Meeting[];
  onDismiss: () => void;
}

export function CancelDialog({
  meeting: opened,
  following,
  onDismiss,
}: CancelDialogProps): ReactNode {
  const { t } = useTranslation();
  const cancellation = useCancelMeeting();
  // The user decides on what they read, so a change made meanwhile is told and asked about again.
  const [meeting, setMeeting] = useState(opened);
  const [onwards, setOnwards] = useState(false);
  const last = following.at(-1);
  const count = onwards ? following.length + 1 : 1;

  const cancel = (): void =>
    cancellation.mutate(
      { meeting, following: count > 1 },
      {
        onSuccess() {
          say(t('meetings.cancel.done', { count }));
          onDismiss();
        },
        onError(error) {
          if (failedWith(error, 'stale_version')) setMeeting(error.details.meeting ?? meeting);
        },
      }
    );

  return (
    <WriteDialog
      title={t('meetings.cancel.title')}
      write={cancellation}
      confirm={{
        kind: 'danger',
        label: t('meetings.cancel.confirm', { count }),
        onPress: cancel,
      }}
      dismissLabel={t('meetings.keep')}
      onDismiss={onDismiss}>
      <MeetingSummaryBox meeting={meeting} />
      <Text tone="muted">{t('meetings.cancel.message')}</Text>
      {last && (
        <View role="radiogroup" aria-label={t('meetings.series.which')} className="-mx-4">
          <RadioRow
            label={t('meetings.series.one')}
            checked={!onwards}
            onPress={() => setOnwards(false)}
          />
          <RadioRow
            label={t('meetings.series.following')}
            detail={t('meetings.series.dates', {
              count: following.length + 1,
              day: formatDayOfMonth(last.start),
            })}
            checked={onwards}
            onPress={() => setOnwards(true)}
          />
        </View>
      )}
    </WriteDialog>
  );
}
