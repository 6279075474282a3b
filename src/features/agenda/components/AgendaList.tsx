import { groupByDay } from '@quorate/core';
import { useScrollToTop } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { COLUMN } from '@/components/column';
import { FLOATING_CLEARANCE } from '@/components/FloatingButton';
import { PillButton } from '@/components/PillButton';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { changeAgendaView, useAgendaView } from '@/stores/agendaView';

import { isUnderWay, keyOf } from '../entries';
import { useListedEntries } from '../hooks/useListedEntries';
import { openMeeting } from '../navigation';
import type { Agenda, AgendaActions, Entry } from '../types';
import { DayHeading } from './DayHeading';
import { EntryCard } from './EntryCard';
import { HistoryFailure } from './HistoryFailure';
import { NothingShown } from './NothingShown';
import { Summary } from './Summary';
import { ViewBar } from './ViewBar';

/** A meeting, or the start of the day that heads the next ones. */
type ListRow = Entry | number;

const keyOfRow = (row: ListRow): string => (typeof row === 'number' ? String(row) : keyOf(row));

export function AgendaList({
  agenda,
  actions,
}: {
  agenda: Agenda;
  actions: AgendaActions;
}): ReactNode {
  const { t } = useTranslation();
  const { now, entries, rivals, across } = agenda;
  const period = useAgendaView((view) => view.period);
  const past = period === 'earlier';
  const { shown, others, history, reachBack } = useListedEntries(agenda, past);
  const rows = useMemo(
    () => groupByDay(shown).flatMap(({ day, items }) => [day.from, ...items]),
    [shown]
  );
  const list = useRef<FlatList<ListRow>>(null);
  useScrollToTop(list);

  const toEarlier = !past && (history.earlier !== null || entries.some(({ to }) => to <= now)) && (
    <PillButton
      icon="history"
      label={t('agenda.list.earlier')}
      aria-label={t('agenda.list.earlierMeetings')}
      onPress={() => changeAgendaView({ period: 'earlier' })}
    />
  );

  function renderRow({ item, index }: ListRenderItemInfo<ListRow>): ReactElement {
    if (typeof item === 'number') {
      return (
        <DayHeading day={item} now={now}>
          {index === 0 && toEarlier}
        </DayHeading>
      );
    }
    return (
      <View className="pb-2.5">
        <EntryCard
          entry={item}
          underWay={isUnderWay(item, now)}
          withProject={across}
          onPress={openMeeting}
          onConflictPress={rivals.has(item) ? actions.showClash : undefined}
        />
      </View>
    );
  }

  function renderEnd(): ReactNode {
    if (history.state === 'failed') return <HistoryFailure onRetry={history.retry} />;
    if (history.state === 'loading') return <Spinner />;
    if (past && history.earlier !== null)
      return <Button kind="text" label={t('agenda.list.older')} onPress={reachBack} />;
    if (shown.length === 0) {
      return (
        <>
          <View className="items-end">{toEarlier}</View>
          <NothingShown agenda={agenda} period={period} others={others} />
        </>
      );
    }
    return (
      past && (
        <Text variant="small" tone="muted" className="py-2 text-center">
          {t('agenda.list.beginning')}
        </Text>
      )
    );
  }

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={5}
      onEndReached={past ? reachBack : undefined}
      contentContainerClassName={clsx(COLUMN, 'pt-2')}
      ListHeaderComponent={
        <View className="gap-3 pb-1">
          <Summary agenda={agenda} onConflictsPress={actions.showConflicts} />
          <ViewBar agenda={agenda} onFilterPress={actions.showFilter} />
          {past && (
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 rounded-xl bg-primary-soft pl-3 pr-1.5">
              <Text role="status" variant="label" tone="primary">
                {t('agenda.list.earlierMeetings')}
              </Text>
              <PillButton
                icon="arrow-left"
                label={t('agenda.list.upcoming')}
                onPress={() => changeAgendaView({ period: 'upcoming' })}
              />
            </View>
          )}
        </View>
      }
      ListFooterComponent={<View style={{ paddingBottom: FLOATING_CLEARANCE }}>{renderEnd()}</View>}
    />
  );
}
