import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { keyOf } from '../entries';
import { openConflicts, openMeeting } from '../navigation';
import type { Agenda, Entry } from '../types';
import { EntryCard } from './EntryCard';

interface ClashSheetProps {
  agenda: Agenda;
  entryKey: string;
  onDismiss: () => void;
}

/** What one of my meetings clashes with. It closes by itself once someone resolves that. */
export function ClashSheet({ agenda, entryKey, onDismiss }: ClashSheetProps): ReactNode {
  const { t } = useTranslation();
  const clash = [...agenda.rivals].find(([entry]) => keyOf(entry) === entryKey);
  const resolved = !clash;
  useEffect(() => {
    if (resolved) onDismiss();
  }, [resolved, onDismiss]);
  if (!clash) return null;

  const [entry, rivals] = clash;
  const within = rivals.filter(({ project }) => project === entry.project).length;
  const between = within < rivals.length;
  const card = (shown: Entry): ReactNode => (
    <EntryCard
      key={keyOf(shown)}
      entry={shown}
      outlined
      withDate
      withProject={between}
      onPress={openMeeting}
    />
  );

  return (
    <Sheet title={t('agenda.clashes.sheet')} onDismiss={onDismiss}>
      {card(entry)}
      <Text role="heading" aria-level={3} variant="label" tone="danger">
        {t('agenda.clashes.with')}
      </Text>
      {rivals.map(card)}
      {between && (
        <Text variant="small" tone="muted">
          {t('agenda.clashes.private')}
        </Text>
      )}
      {within > 0 && (
        <Button
          kind="outline"
          label={t('agenda.clashes.resolve')}
          onPress={() => openConflicts(entry.project)}
        />
      )}
    </Sheet>
  );
}
