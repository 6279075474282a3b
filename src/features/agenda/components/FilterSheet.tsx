import type { Commission } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommissionChecklist } from '@/components/CommissionChecklist';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import type { Agenda } from '../types';

export function FilterSheet({
  agenda,
  onDismiss,
}: {
  agenda: Agenda;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { projects, across, filter, setFilter } = agenda;
  const seats = new Set(projects.flatMap(({ myCommissionIds }) => myCommissionIds));
  const mineFirst = projects
    .flatMap(({ commissions }) => commissions)
    .sort((a, b) => Number(seats.has(b.id)) - Number(seats.has(a.id)));

  function detailOf(commission: Commission): string {
    const home = projects.find(({ commissions }) => commissions.includes(commission));
    return [
      across && home?.snapshot.project.name,
      seats.has(commission.id) && t('agenda.filter.yours'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Sheet title={t('agenda.filter.title')} dismissLabel={t('common.done')} onDismiss={onDismiss}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="small" tone="muted" className="shrink grow basis-[8rem]">
          {t(mineFirst.length > 0 ? 'agenda.filter.hint' : 'agenda.filter.none')}
        </Text>
        <PillButton
          label={t('agenda.filter.clear')}
          disabled={filter.length === 0}
          onPress={() => setFilter([])}
        />
      </View>
      <CommissionChecklist
        commissions={mineFirst}
        chosenIds={filter.map(({ id }) => id)}
        detailOf={detailOf}
        onChange={setFilter}
      />
    </Sheet>
  );
}
