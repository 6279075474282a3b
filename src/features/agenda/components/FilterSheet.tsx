import type { Commission } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommissionChecklist } from '@/components/CommissionChecklist';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFontScale } from '@/theme/fontScale';

import type { Agenda } from '../types';

export function FilterSheet({
  agenda,
  onDismiss,
}: {
  agenda: Agenda;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { projects, across, filter, setFilter } = agenda;
  const ownCommissionIds = new Set(projects.flatMap(({ myCommissionIds }) => myCommissionIds));
  const sortedCommissions = projects
    .flatMap(({ commissions }) => commissions)
    .sort((a, b) => Number(ownCommissionIds.has(b.id)) - Number(ownCommissionIds.has(a.id)));

  function getDetail(commission: Commission): string {
    const owningProject = projects.find(({ commissions }) => commissions.includes(commission));
    return [
      across && owningProject?.snapshot.project.name,
      ownCommissionIds.has(commission.id) && t('agenda.filter.yours'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Sheet title={t('agenda.filter.title')} dismissLabel={t('common.done')} onDismiss={onDismiss}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text
          variant="small"
          tone="muted"
          className="shrink grow"
          style={{ flexBasis: 128 * fontScale }}>
          {t(sortedCommissions.length > 0 ? 'agenda.filter.hint' : 'agenda.filter.none')}
        </Text>
        <PillButton
          label={t('agenda.filter.clear')}
          disabled={filter.length === 0}
          onPress={() => setFilter([])}
        />
      </View>
      <CommissionChecklist
        commissions={sortedCommissions}
        chosenIds={filter.map(({ id }) => id)}
        detailOf={getDetail}
        onChange={setFilter}
      />
    </Sheet>
  );
}
