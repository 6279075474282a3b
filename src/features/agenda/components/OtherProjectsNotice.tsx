import { overlaps, type Slot, toSpan } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useBookedElsewhere } from '@/features/conflicts/hooks/useBookedElsewhere';
import { formatSlot } from '@/i18n/format';

import { keyOf } from '../entries';

const MOST_SHOWN = 3;

interface OtherProjectsNoticeProps {
  /** The time of a meeting, or of each date of a series. */
  slots: readonly Slot[];
  commissionIds: readonly string[];
}

/** Warns me when a meeting that I would attend overlaps one of mine in another project. */
export function OtherProjectsNotice({ slots, commissionIds }: OtherProjectsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const bookings = useBookedElsewhere(commissionIds);
  const spans = slots.map(toSpan);
  const clashing = bookings.filter((entry) => spans.some((span) => overlaps(span, entry)));
  if (clashing.length === 0) return null;

  return (
    <Banner icon="calendar-alert" text={t('agenda.clashes.elsewhere')}>
      {clashing.slice(0, MOST_SHOWN).map((entry) => (
        <Text key={keyOf(entry)} variant="small">
          {[
            entry.meeting.title,
            entry.project.snapshot.project.name,
            formatSlot(entry.meeting),
          ].join(' · ')}
        </Text>
      ))}
      {clashing.length > MOST_SHOWN && (
        <Text variant="small">
          {t('agenda.clashes.more', { number: clashing.length - MOST_SHOWN })}
        </Text>
      )}
      <Text variant="small" tone="notice">
        {t('agenda.clashes.private')}
      </Text>
    </Banner>
  );
}
