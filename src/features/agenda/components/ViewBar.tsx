import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CommissionChipButton } from '@/components/CommissionChipButton';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { Segments } from '@/components/Segments';
import { changeAgendaView, useAgendaView } from '@/stores/agendaView';

import type { Agenda } from '../types';

/** More chips than this would push the meetings off a phone's screen. */
const MOST_CHIPS = 2;

interface ViewBarProps {
  agenda: Agenda;
  onFilterPress: () => void;
}

function ActiveFilter({ agenda: { filter, setFilter }, onFilterPress }: ViewBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {filter.length > MOST_CHIPS ? (
        <PillButton
          icon="filter-variant"
          label={t('common.commissions', { count: filter.length })}
          onPress={onFilterPress}
        />
      ) : (
        filter.map((commission) => (
          <CommissionChipButton
            key={commission.id}
            aria-label={t('agenda.filter.remove', { name: commission.name })}

            onPress={() =>
              setFilter(filter.filter((other) => other !== commission).map(({ id }) => id))
            }
            commission={commission}
            icon="close"
          />
        ))
      )}
      {filter.length > MOST_CHIPS && (
        <PillButton icon="close" label={t('agenda.filter.clear')} onPress={() => setFilter([])} />
      )}
    </View>
  );
}

/** Whose meetings show, in which layout, and through which filter. */
export const ViewBar = memo(function ViewBar({ agenda, onFilterPress }: ViewBarProps): ReactNode {
  const { t } = useTranslation();
  const whose = useAgendaView((view) => view.whose);
  const layout = useAgendaView((view) => view.layout);
  const { width } = useWindowDimensions();
  const number = agenda.filter.length;

  return (
    <View>
      {/* On the smallest phones the three controls need some of the margins to share a line. */}
      <View
        className={clsx(
          'flex-row flex-wrap items-center justify-between gap-y-2',
          width < 340 && '-mx-2'
        )}>
        <Segments
          fitContent
          label={t('agenda.view.whose')}
          options={[
            { value: 'mine', label: t('agenda.view.mine') },
            { value: 'everyone', label: t('agenda.view.everyone') },
          ]}
          value={whose}
          onChange={(value) => changeAgendaView({ whose: value })}
        />
        <View className="flex-row gap-1">
          <Segments
            fitContent
            label={t('agenda.view.layout')}
            options={[
              { value: 'list', label: t('agenda.view.list'), icon: 'format-list-bulleted' },
              { value: 'week', label: t('agenda.view.week'), icon: 'calendar-week' },
            ]}
            value={layout}
            onChange={(value) => changeAgendaView({ layout: value })}
          />
          <IconButton
            icon="filter-variant"
            label={number > 0 ? t('agenda.filter.active', { number }) : t('agenda.filter.title')}
            tone={number > 0 ? 'onPrimary' : 'muted'}
            className={number > 0 ? 'bg-primary' : 'bg-primary-soft'}
            onPress={onFilterPress}
          />
        </View>
      </View>
      {number > 0 && <ActiveFilter agenda={agenda} onFilterPress={onFilterPress} />}
    </View>
  );
});
