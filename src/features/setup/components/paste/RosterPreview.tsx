import type { NameRole } from '@quorate/core';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { CardSlice } from '@/components/CardSlice';
import { COLUMN } from '@/components/column';
import { Dialog } from '@/components/Dialog';
import { FormScrollView } from '@/components/FormScrollView';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { SeatClashes } from '@/features/conflicts/components/SeatClashes';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { respell } from '../../answers';
import type { PastedList } from '../../hooks/usePastedList';
import type { Person } from '../../preview';
import { FoundCommissions } from './FoundCommissions';
import { NameMender } from './NameMender';
import { Problems } from './Problems';
import { ReadingCard } from './ReadingCard';
import { SkippedLines } from './SkippedLines';
import { Tally } from './Tally';

function Standing({ person: { isNew, newSeats } }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  if (isNew) return <Badge kind="primary" label={t('setup.paste.new')} />;
  const count = newSeats.length;
  return (
    <View
      className={clsx('gap-1', isCompact ? 'w-full flex-row flex-wrap' : 'max-w-[40%] items-end')}>
      <Badge label={t('setup.paste.known')} />
      {count > 0 && <Badge kind="primary" label={`+${t('setup.seats', { count })}`} />}
    </View>
  );
}

/** All that was understood of the list, under the field that holds it. */
export function RosterPreview({
  list,
  children,
}: {
  list: PastedList;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<{ role: NameRole; name: string } | null>(null);
  const { people, commissions } = list.preview;

  const header = (
    <View className="gap-3 pb-3 pt-2">
      {children}
      {list.parsed.rows.length > 0 && <ReadingCard list={list} />}
      {!list.blank && <Problems list={list} />}
      <SeatClashes seats={people.flatMap(({ isNew, newSeats }) => (isNew ? [] : newSeats))} />
      <SkippedLines list={list} />
      <FoundCommissions
        commissions={commissions}
        onOpen={(name) => setOpen({ role: 'commission', name })}
      />
      {people.length > 0 && (
        <Tally title={t('common.people', { count: people.length })} of={people} />
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={people}
        keyExtractor={({ firstName }) => firstName}
        windowSize={7}
        // Android takes the focus from a field in the header when it clips the list.
        removeClippedSubviews={false}
        renderScrollComponent={(props) => <FormScrollView {...props} />}
        contentContainerClassName={clsx(COLUMN, 'pb-6')}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={people.length}>
            <Row
              title={item.firstName}
              detail={item.commissions.join(' · ')}
              leading={<Initials name={item.firstName} />}
              trailing={<Standing person={item} />}
              onPress={() => setOpen({ role: 'member', name: item.firstName })}
            />
          </CardSlice>
        )}
      />
      {open && (
        <Dialog title={t('setup.paste.correct')} onDismiss={() => setOpen(null)}>
          <NameMender
            {...open}
            taken={[]}
            onMend={(spelling) => {
              list.answer(respell(list.parsed, open, spelling));
              setOpen(null);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
