import { type Conflict, type ConflictGroup, groupByMeeting } from '@quorate/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Initials } from '@/components/Initials';
import { Rule } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatNames } from '@/i18n/format';

import { isCut, timesBeside } from '../utils';
import { MeetingChips } from './MeetingChips';
import { SeeEverybody } from './SeeEverybody';

const MAX_COUNTS = { meetings: 3, names: 4, chips: 2 };

function Avatar({ names, count }: { names: string; count: number }): ReactNode {
  if (count === 1) return <Initials name={names} />;
  return (
    <View aria-hidden className="size-10 items-center justify-center rounded-full bg-danger-soft">
      <Text variant="label" tone="danger" maxFontSizeMultiplier={1}>
        {count}
      </Text>
    </View>
  );
}

function BookedRow({ meeting, people, day }: ConflictGroup & { day: string }): ReactNode {
  const isCompact = useIsCompactLayout();
  const names = formatNames([...people.values()], MAX_COUNTS.names);
  return (
    <View accessible className="mx-4 flex-row gap-3 border-t border-line py-2.5">
      {!isCompact && <Avatar names={names} count={people.size} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="strong" className="max-w-full">
            {names}
          </Text>
          <MeetingChips commissionIds={meeting.commissionIds} maxCount={MAX_COUNTS.chips} />
        </View>
        {/* Two texts, so that the time range wraps as a whole. */}
        <View className="flex-row flex-wrap">
          <Text variant="small" tone="muted" className="max-w-full">
            {`${meeting.title} · `}
          </Text>
          <Text variant="small" tone="muted" className="max-w-full">
            {timesBeside(meeting, day)}
          </Text>
        </View>
      </View>
    </View>
  );
}

interface BookedListProps {
  conflicts: readonly Conflict[];
  /** When the meeting being planned starts. */
  day: string;
}

/** Who is already booked, a row to each meeting that holds them, so that no title is repeated. */
export function BookedList({ conflicts, day }: BookedListProps): ReactNode {
  const groups = groupByMeeting(conflicts);
  return (
    <>
      {groups.slice(0, MAX_COUNTS.meetings).map((group, position) => (
        // By position: at each change of time, rewriting a row costs less than replacing it.
        <BookedRow key={position} {...group} day={day} />
      ))}
      {isCut(groups, MAX_COUNTS) && (
        <>
          <Rule />
          <SeeEverybody conflicts={conflicts} day={day} />
        </>
      )}
    </>
  );
}
