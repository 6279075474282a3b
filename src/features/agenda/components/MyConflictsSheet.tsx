import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { SectionTitle } from '@/components/SectionTitle';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { capitalised, formatLongDay } from '@/i18n/format';

import { keyOf } from '../entries';
import { openConflicts, openMeeting } from '../navigation';
import type { Agenda } from '../types';
import { EntryCard } from './EntryCard';

const PAGE = 10;

/** My conflicts where several projects are involved: each project's own, and those between two. */
export function MyConflictsSheet({
  agenda,
  onDismiss,
}: {
  agenda: Agenda;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [most, setMost] = useState(PAGE);
  const between = agenda.clashes.filter(([first, second]) => first.project !== second.project);

  return (
    <Sheet title={t('agenda.clashes.mine')} onDismiss={onDismiss}>
      <View className="-mx-4">
        {agenda.projects.map((shown) => {
          const { id, snapshot } = shown;
          const count = agenda.clashes.filter((pair) =>
            pair.every(({ project }) => project.id === id)
          ).length;
          return (
            <Row
              key={id}
              title={snapshot.project.name}
              detail={t('agenda.clashes.within', { count })}
              leading={<Initials name={snapshot.project.name} />}
              onPress={() => openConflicts(shown)}
            />
          );
        })}
      </View>
      {between.length > 0 && (
        <View className="gap-1">
          <SectionTitle title={t('agenda.clashes.between')}>
            <Badge kind="conflict" label={t('agenda.clashes.count', { count: between.length })} />
          </SectionTitle>
          <Text variant="small" tone="muted">
            {t('agenda.clashes.private')}
          </Text>
        </View>
      )}
      {between.slice(0, most).map((pair) => (
        <View key={pair.map(keyOf).join()} className="gap-2">
          <Text role="heading" aria-level={3} variant="label">
            {capitalised(formatLongDay(pair[1].from))}
          </Text>
          {pair.map((entry) => (
            <EntryCard
              key={keyOf(entry)}
              entry={entry}
              outlined
              withProject
              onPress={openMeeting}
            />
          ))}
        </View>
      ))}
      {between.length > most && (
        <Button
          kind="text"
          label={t('agenda.clashes.showMore')}
          onPress={() => setMost(most + PAGE)}
        />
      )}
    </Sheet>
  );
}
