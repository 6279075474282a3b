import { type Member, type Membership, searchByName } from '@quorate/core';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { goBack } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { CardSlice } from '@/components/CardSlice';
import { CheckRow } from '@/components/CheckRow';
import { COLUMN } from '@/components/column';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useScrollViewTabIndex } from '@/hooks/useScrollViewTabIndex';
import { useOffline } from '@/stores/connection';
import { useTints } from '@/theme/usePalette';

import { useShownRoster } from '../hooks/useShownRoster';
import { useTicks } from '../hooks/useTicks';
import { ClashTray } from './ClashTray';
import { CommissionGone } from './CommissionGone';
import { DoneFooter } from './DoneFooter';

const SEARCH_FROM = 13;

/** One column of the grid, as a checklist. */
export function CommissionSeatsScreen({ route }: ScreenProps<'CommissionSeats'>): ReactNode {
  const { t } = useTranslation();
  const tabIndex = useScrollViewTabIndex();
  const { members, commissions, seating, isSeated } = useShownRoster();
  const tints = useTints();
  const offline = useOffline();
  const { tick, ticked, forget } = useTicks();
  const [query, setQuery] = useState('');
  // One tap can change 200 seats, so it can be taken back.
  const [sweep, setSweep] = useState<{ seats: Membership[]; seated: boolean } | null>(null);

  const commission = commissions.find(({ id }) => id === route.params.commissionId);
  if (!commission) return <CommissionGone />;

  const seatOf = ({ id }: Member): Membership => ({ memberId: id, commissionId: commission.id });
  const found = searchByName(members, ({ firstName }) => firstName, query);
  const empty = found.map(seatOf).filter((seat) => !isSeated(seat));
  const selects = empty.length > 0 || found.length === 0;

  function tickAll(): void {
    const seats = selects ? empty : found.map(seatOf);
    tick(seats, selects);
    setSweep({ seats, seated: selects });
  }

  function tickSome(seats: Membership[], seated: boolean): void {
    tick(seats, seated);
    setSweep(null);
  }

  const header = (
    <View className="gap-1 pb-1 pt-2">
      {members.length >= SEARCH_FROM && (
        <SearchField label={t('setup.checklist.search')} value={query} onChange={setQuery} />
      )}
      <View className="flex-row justify-between gap-2">
        <PillButton
          icon={selects ? 'checkbox-multiple-marked-outline' : 'checkbox-multiple-blank-outline'}
          label={t(selects ? 'setup.checklist.all' : 'setup.checklist.none')}
          disabled={offline || found.length === 0}
          className="shrink"
          onPress={tickAll}
        />
        {sweep && (
          <PillButton
            icon="undo"
            label={t('setup.checklist.undo')}
            disabled={offline}
            onPress={() => tickSome(sweep.seats, !sweep.seated)}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen
      scroll={false}
      title={commission.name}
      subtitle={t('setup.checklist.count', {
        seated: seating.membersOf.get(commission.id)?.length ?? 0,
        count: members.length,
      })}
      footer={<DoneFooter onDone={goBack} />}>
      <ClashTray seats={ticked} onDismiss={forget}>
        {(clearance) => (
          <FlatList
            tabIndex={tabIndex}
            data={found}
            initialNumToRender={20}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={clsx(COLUMN, 'pb-6')}
            ListHeaderComponent={header}
            ListEmptyComponent={<Text tone="muted">{t('common.noMatch')}</Text>}
            ListFooterComponent={<View style={{ height: clearance }} />}
            renderItem={({ item, index }) => (
              <CardSlice index={index} count={found.length}>
                <CheckRow
                  label={item.firstName}
                  color={tints[commission.colour].solid}
                  checked={isSeated(seatOf(item))}
                  disabled={offline}
                  onChange={(seated) => tickSome([seatOf(item)], seated)}
                />
              </CardSlice>
            )}
          />
        )}
      </ClashTray>
    </Screen>
  );
}
