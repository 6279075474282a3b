import { momentOn, overlaps, type Span } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { WriteNotice } from '@/components/WriteNotice';
import { capitalised, formatLongDay } from '@/i18n/format';
import { useOffline } from '@/stores/connection';

import { isUnderWay, keyOf, myAbsences } from '../../entries';
import { openMeeting } from '../../navigation';
import type { Agenda, AgendaActions, Entry } from '../../types';
import { describeAbsence } from '../../wording';
import { EntryCard } from '../EntryCard';

const USUAL_START = 18 * 60;

interface DaySheetProps {
  agenda: Agenda;
  actions: AgendaActions;
  day: Span;
  entries: readonly Entry[];
  onDismiss: () => void;
}

/** One day of the week in full, however crowded its column is. */
export function DaySheet({ agenda, actions, day, entries, onDismiss }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const onDay = (span: Span): boolean => overlaps(span, day);
  const meetings = entries.filter(onDay);
  const absences = new Set(
    agenda.projects
      .flatMap(myAbsences)
      .filter(onDay)
      .map((absence) => describeAbsence(absence, day))
  );

  function showClash(entry: Entry): void {
    onDismiss();
    actions.showClash(entry);
  }

  function addMeeting(): void {
    onDismiss();
    actions.newMeeting(momentOn(day, USUAL_START));
  }

  return (
    <Sheet title={capitalised(formatLongDay(day.from))} onDismiss={onDismiss}>
      {[...absences].map((text) => (
        <Banner key={text} icon="account-clock-outline" text={text} />
      ))}
      {meetings.length === 0 && <Text tone="muted">{t('agenda.meetings', { count: 0 })}</Text>}
      {meetings.map((entry) => (
        <EntryCard
          key={keyOf(entry)}
          entry={entry}
          outlined
          underWay={isUnderWay(entry, agenda.now)}
          withDate={entry.from < day.from}
          withProject={agenda.across}
          onPress={openMeeting}
          onConflictPress={agenda.rivals.has(entry) ? showClash : undefined}
        />
      ))}
      <WriteNotice />
      <Button
        kind="outline"
        icon="plus"
        label={t('agenda.week.addOnDay')}
        disabled={offline}
        onPress={addMeeting}
      />
    </Sheet>
  );
}
