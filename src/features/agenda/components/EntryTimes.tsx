import { clsx } from 'clsx';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/format';
import { habits } from '@/i18n/habits';

import type { Entry } from '../types';

/** The start and end times of a meeting. The parent lays them out in a row or a column. */
export function EntryTimes({ entry: { meeting, from, to } }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const isCancelled = meeting.status === 'cancelled';
  const endsNextDay = !dayjs(from).isSame(to - 1, 'day');
  const className = clsx(isCancelled && 'line-through');
  return (
    <>
      <Text
        variant={habits.twelveHour ? 'label' : 'strong'}
        tone={isCancelled ? 'muted' : 'ink'}
        className={className}>
        {formatTime(from)}
      </Text>
      <Text variant="small" tone="muted" className={className}>
        {formatTime(to)}
      </Text>
      {endsNextDay && (
        <Text variant="tiny" tone="muted">
          {t('agenda.card.nextDay')}
        </Text>
      )}
    </>
  );
}
