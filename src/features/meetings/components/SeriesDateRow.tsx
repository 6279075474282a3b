import { absentDuring, attendeesOf, groupByMeeting, type Slot, type Span } from '@quorate/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dayOf } from '@/components/calendarDays';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { Tickable } from '@/components/Tickable';
import { MoveChoices } from '@/features/conflicts/components/MoveChoices';
import { timesBeside } from '@/features/conflicts/utils';
import { useProject } from '@/features/project/hooks/useProject';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import {
  capitalised,
  formatNames,
  formatShortDay,
  formatTime,
  formatTimes,
  preventRangeBreaks,
} from '@/i18n/format';

import type { DateChoices, ReviewedDate } from '../types';

const MAX_NAME_COUNT = 6;

interface SeriesDateRowProps {
  date: ReviewedDate;
  /** The series' own times, which a row leaves out. */
  usual: Slot;
  /** Where the date of an edited series stays if it is unticked. */
  stored?: Slot;
  replaces: string[];
  otherDates: () => Span[];
  onChoose: (choice: DateChoices[string]) => void;
}

export function SeriesDateRow({
  date,
  usual,
  stored,
  replaces,
  otherDates,
  onChoose,
}: SeriesDateRowProps): ReactNode {
  const { t } = useTranslation();
  const { schedule, snapshot, membersIn } = useProject();
  const isCompact = useIsCompactLayout();
  const { start, end, commissionIds, planned, skipped, moved } = date;
  const shown = skipped ? (stored ?? date) : date;
  const day = capitalised(formatShortDay(shown.start));
  const times = formatTimes(shown) === formatTimes(usual) ? null : formatTimes(shown);
  const absent = membersIn(
    absentDuring(snapshot.absences, attendeesOf(schedule.seating, commissionIds), date)
  );
  const hindered = date.conflicts.length > 0 || absent.length > 0;
  const status = skipped
    ? t(stored ? 'meetings.series.unchanged' : 'meetings.series.skipped')
    : !hindered && t('meetings.series.allFree');

  return (
    <View role="group" aria-label={day}>
      <Tickable
        label={[day, times, status].filter(Boolean).join(', ')}
        checked={!skipped}
        className="min-h-14 gap-4 p-4"
        onChange={(kept) => onChoose({ skipped: !kept })}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="shrink">
            <Text variant="strong" tone={skipped ? 'muted' : 'ink'}>
              {day}
            </Text>
            {times ? (
              <Text variant="label" tone={skipped ? 'muted' : 'primary'}>
                {times}
              </Text>
            ) : null}
          </View>
          {status ? (
            <View className="flex-row items-center gap-1">
              {!skipped && <Icon name="check" size={16} tone="free" />}
              <Text variant="small" tone={skipped ? 'muted' : 'free'}>
                {status}
              </Text>
            </View>
          ) : null}
        </View>
      </Tickable>
      {!skipped && (hindered || moved) && (
        <View className={clsx('-mt-3 gap-1.5 pb-2 pr-4', isCompact ? 'ml-4' : 'ml-[54px]')}>
          {groupByMeeting(date.conflicts).map(({ meeting, people }) => (
            <View key={meeting.id} accessible>
              <Text variant="label" tone="danger">
                {formatNames([...people.values()], MAX_NAME_COUNT)}
              </Text>
              <Text variant="small" tone="muted">
                {meeting.title} · {preventRangeBreaks(timesBeside(meeting, start))}
              </Text>
            </View>
          ))}
          {absent.length > 0 && (
            <Text variant="small" tone="notice">
              {t('conflicts.absent', {
                count: absent.length,
                names: formatNames(
                  absent.map(({ firstName }) => firstName),
                  MAX_NAME_COUNT
                ),
              })}
            </Text>
          )}
          {moved && (
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="small" tone="muted" className="shrink">
                {dayOf(planned.start) === dayOf(start)
                  ? t('meetings.series.movedFromTime', { time: formatTime(planned.start) })
                  : t('meetings.series.movedFromDay', { day: formatShortDay(planned.start) })}
              </Text>
              <PillButton label={t('conflicts.move.undo')} onPress={() => onChoose({})} />
            </View>
          )}
          {hindered && (
            <MoveChoices
              candidate={{ start, end, commissionIds, replaces }}
              avoid={otherDates()}
              onPick={(to) => onChoose({ move: { from: planned, to } })}
            />
          )}
        </View>
      )}
    </View>
  );
}
