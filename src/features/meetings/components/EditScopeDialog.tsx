import type { Meeting } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { Rule } from '@/components/RowCard';
import { capitalised, formatDayOfMonth, formatLongDay } from '@/i18n/format';

interface EditScopeDialogProps {
  meeting: Meeting;
  followingMeetings: readonly Meeting[];
  /** `scope` is undefined when only `meeting` is to be edited. */
  onSelect: (scope?: 'following') => void;
  onDismiss: () => void;
}

/** Asks whether an edit applies to one occurrence of a series, or also to the following ones. */
export function EditScopeDialog({
  meeting,
  followingMeetings,
  onSelect,
  onDismiss,
}: EditScopeDialogProps): ReactNode {
  const { t } = useTranslation();
  const lastMeeting = followingMeetings.at(-1) ?? meeting;
  return (
    <Dialog title={t('meetings.series.editWhich')} onDismiss={onDismiss}>
      <View className="-mx-4">
        <Row
          title={t('meetings.series.one')}
          detail={capitalised(formatLongDay(meeting.start))}
          onPress={() => onSelect()}
        />
        <Rule />
        <Row
          title={t('meetings.series.following')}
          detail={t('meetings.series.dates', {
            count: followingMeetings.length + 1,
            day: formatDayOfMonth(lastMeeting.start),
          })}
          onPress={() => onSelect('following')}
        />
      </View>
    </Dialog>
  );
}
