import { type Conflict, sortByName } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Initials } from '@/components/Initials';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { habits } from '@/i18n/habits';

import { timesBeside } from '../utils';
import { BookedSheet } from './BookedSheet';
import { MeetingChips } from './MeetingChips';

const MOST = { people: 3, meetings: 2, chips: 2 };

function BookedPerson({ conflict, day }: { conflict: Conflict; day: string }): ReactNode {
  const { t } = useTranslation();
  const { firstName, meetings } = conflict;
  return (
    <View accessible className="mx-4 flex-row gap-3 border-t border-line py-2.5">
      <Initials name={firstName} />
      <View className="flex-1 gap-1">
        {meetings.slice(0, MOST.meetings).map((meeting, position) => (
          <View
            key={meeting.id}
            className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="max-w-full">
              {position === 0 && <Text variant="strong">{firstName}</Text>}
              <Text variant="small" tone="muted">
                {meeting.title} · {timesBeside(meeting, day)}
              </Text>
            </View>
            <MeetingChips commissionIds={meeting.commissionIds} most={MOST.chips} />
          </View>
        ))}
        {meetings.length > MOST.meetings && (
          <Text variant="small" tone="muted">
            {t('conflicts.moreMeetings', { count: meetings.length - MOST.meetings })}
          </Text>
        )}
      </View>
    </View>
  );
}

function isCut({ meetings }: Conflict): boolean {
  return (
    meetings.length > MOST.meetings ||
    meetings.some(({ commissionIds }) => commissionIds.length > MOST.chips)
  );
}

interface BookedListProps {
  conflicts: readonly Conflict[];
  /** When the meeting being planned starts. */
  day: string;
}

/** The first few people who are already booked, and the way to all of them. */
export function BookedList({ conflicts, day }: BookedListProps): ReactNode {
  const { t } = useTranslation();
  const [showingAll, setShowingAll] = useState(false);
  const sorted = sortByName(conflicts, ({ firstName }) => firstName, habits.language);
  const morePeople = sorted.length > MOST.people;

  return (
    <>
      {sorted.slice(0, MOST.people).map((conflict) => (
        <BookedPerson key={conflict.memberId} conflict={conflict} day={day} />
      ))}
      {(morePeople || sorted.some(isCut)) && (
        <Touchable
          className="mx-4 min-h-12 flex-row items-center justify-between border-t border-line"
          onPress={() => setShowingAll(true)}>
          <Text variant="label" tone="primary" className="shrink">
            {morePeople
              ? t('conflicts.panel.seeAll', { total: sorted.length })
              : t('conflicts.panel.seeDetails')}
          </Text>
          <Icon name="chevron-right" tone="primary" />
        </Touchable>
      )}
      {showingAll && (
        <BookedSheet conflicts={sorted} day={day} onDismiss={() => setShowingAll(false)} />
      )}
    </>
  );
}
