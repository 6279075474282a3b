import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { changeAgendaView } from '@/stores/agendaView';

import type { Agenda } from '../types';

interface NothingShownProps {
  agenda: Agenda;
  period: 'upcoming' | 'earlier' | 'week';
  /** How many meetings "Everyone" would show. */
  others: number;
}

function reasonOf({ agenda: { projects, entries, filter }, period, others }: NothingShownProps) {
  if (others > 0)
    return projects.some(({ myCommissionIds }) => myCommissionIds.length > 0)
      ? 'notMine'
      : 'noSeat';
  if (entries.length === 0 && projects.every(({ snapshot }) => !snapshot.earlier)) return 'never';
  return filter.length > 0 ? 'filtered' : period;
}

/** Says why the list or the week is empty, and offers what would fill it. */
export function NothingShown(props: NothingShownProps): ReactNode {
  const { t } = useTranslation();
  const { agenda, period, others } = props;
  const reason = reasonOf(props);
  const title = t(`agenda.empty.${reason}`);
  const remedy =
    others > 0
      ? {
          label: t('agenda.empty.showEveryone'),
          onPress: () => changeAgendaView({ whose: 'everyone' }),
        }
      : reason === 'filtered' && {
          label: t('agenda.filter.clear'),
          onPress: () => agenda.setFilter([]),
        };

  return period === 'week' ? (
    <Banner tone="primary" icon="calendar-blank-outline" text={title}>
      {remedy && <PillButton className="self-start" {...remedy} />}
    </Banner>
  ) : (
    <EmptyState
      icon="calendar-blank-outline"
      title={title}
      hint={
        others > 0 && period === 'upcoming'
          ? t('agenda.empty.others', { count: others })
          : undefined
      }>
      {remedy && <Button kind="outline" {...remedy} />}
    </EmptyState>
  );
}
