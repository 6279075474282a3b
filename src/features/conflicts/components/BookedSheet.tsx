import { type Conflict, groupByMeeting, sortByName } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { habits } from '@/i18n/habits';

import { timesBeside } from '../utils';
import { MeetingChips } from './MeetingChips';

interface BookedSheetProps {
  conflicts: readonly Conflict[];
  day: string;
  onDismiss: () => void;
}

/** Everybody who is already booked, under the meeting that holds them. */
export function BookedSheet({ conflicts, day, onDismiss }: BookedSheetProps): ReactNode {
  const { t } = useTranslation();
  const sorted = sortByName(conflicts, ({ firstName }) => firstName, habits.language);
  return (
    <Sheet title={t('conflicts.panel.booked', { count: conflicts.length })} onDismiss={onDismiss}>
      {groupByMeeting(sorted).map(({ meeting, people }) => (
        <View key={meeting.id} className="gap-2 border-t border-line pt-3">
          <View>
            <Text role="heading" aria-level={3} variant="strong">
              {meeting.title}
            </Text>
            <Text variant="small" tone="muted">
              {timesBeside(meeting, day)} · {t('common.people', { count: people.size })}
            </Text>
          </View>
          <MeetingChips commissionIds={meeting.commissionIds} />
          <View role="list" aria-label={meeting.title} className="flex-row flex-wrap gap-1.5">
            {[...people].map(([memberId, firstName]) => (
              <Text
                key={memberId}
                role="listitem"
                variant="small"
                className="max-w-full overflow-hidden rounded-lg bg-page px-2 py-1">
                {firstName}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
