import { type Clash, upcomingClashes } from '@quorate/core';
import { clsx } from 'clsx';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { dayOf } from '@/components/calendarDays';
import { COLUMN } from '@/components/column';
import { EmptyState } from '@/components/EmptyState';
import { PinnedArea } from '@/components/PinnedArea';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';
import { capitalised, formatLongDay } from '@/i18n/format';

import type { Whose } from '../types';
import { ClashCard } from './ClashCard';
import { MoveSheet } from './MoveSheet';

/** A clash begins when the later of its meetings does. */
const dayOfClash = (clash?: Clash): string | undefined => clash && dayOf(clash.second.start);

export function ConflictsScreen({ navigation, route }: ScreenProps<'Conflicts'>): ReactNode {
  const { t } = useTranslation();
  const { schedule, snapshot, me, meetingsById } = useProject();
  const now = useNow();
  const lists = useMemo(() => {
    const everyone = upcomingClashes(schedule, now);
    return { everyone, mine: everyone.filter(({ memberIds }) => memberIds.includes(me.id)) };
  }, [schedule, now, me.id]);

  const [atFirst] = useState<Whose>(lists.mine.length > 0 ? 'mine' : 'everyone');
  const asked = route.params?.whose;
  const whose = asked === 'mine' || asked === 'everyone' ? asked : atFirst;
  const show = (chosen: Whose): void => navigation.setParams({ whose: chosen });
  const clashes = lists[whose];

  const [movingId, setMovingId] = useState<string | null>(null);
  const moving = movingId ? meetingsById.get(movingId) : undefined;

  return (
    <Screen title={t('conflicts.title')} subtitle={snapshot.project.name} scroll={false}>
      <View className={clsx(COLUMN, 'flex-row flex-wrap items-center justify-between gap-2 py-2')}>
        <PinnedArea>
          <Segments
            fitContent
            label={t('conflicts.list.whose')}
            options={[
              { value: 'mine', label: t('conflicts.list.mine') },
              { value: 'everyone', label: t('conflicts.list.everyone') },
            ]}
            value={whose}
            onChange={show}
          />
          <Text role="status" variant="small" tone="muted">
            {clashes.length > 0 && t('conflicts.list.count', { count: clashes.length })}
          </Text>
        </PinnedArea>
      </View>
      <FlatList
        key={whose}
        data={clashes}
        keyExtractor={({ first, second }) => first.id + second.id}
        initialNumToRender={5}
        windowSize={7}
        contentContainerClassName={clsx(COLUMN, 'pb-4')}
        renderItem={({ item, index }) => (
          <View className="gap-3 pb-3">
            {dayOfClash(item) !== dayOfClash(clashes[index - 1]) && (
              <SectionTitle title={capitalised(formatLongDay(item.second.start))} />
            )}
            <ClashCard clash={item} onMove={setMovingId} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-check-outline"
            title={t(whose === 'mine' ? 'conflicts.list.noneMine' : 'conflicts.list.noneAtAll')}
            hint={t('conflicts.list.noneHint')}>
            {lists.everyone.length > 0 && (
              <Button
                kind="outline"
                label={t('conflicts.list.seeOthers', { total: lists.everyone.length })}
                onPress={() => show('everyone')}
              />
            )}
          </EmptyState>
        }
      />
      {moving?.status === 'scheduled' && (
        <MoveSheet meeting={moving} onDismiss={() => setMovingId(null)} />
      )}
    </Screen>
  );
}
