import { searchByName } from '@quorate/core';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_COMMISSIONS_FOR_SEARCH } from '@/components/CommissionChecklist';
import { RowCard } from '@/components/RowCard';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';
import { useShownRoster } from '@/features/setup/hooks/useShownRoster';

import { CommissionRow } from './CommissionRow';

const INITIAL_ROW_COUNT = 12;

/** The project's commissions, with a search field when the list is long. */
export function CommissionList(): ReactNode {
  const { t } = useTranslation();
  const { me } = useProject();
  const { commissions, seating, isSeated } = useShownRoster();
  const [query, setQuery] = useState('');
  const hasSearchField = commissions.length >= MIN_COMMISSIONS_FOR_SEARCH || query !== '';
  const matches = searchByName(commissions, ({ name }) => name, query);
  // The first render has only the rows that fill a screen. The rest follow at low priority.
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  return (
    <>
      {hasSearchField && (
        <SearchField label={t('common.searchCommissions')} value={query} onChange={setQuery} />
      )}
      {matches.length === 0 ? (
        <Text tone="muted">{t('common.noMatch')}</Text>
      ) : (
        <RowCard>
          {matches.slice(0, rowLimit).map((commission) => (
            <CommissionRow
              key={commission.id}
              commission={commission}
              count={seating.membersOf.get(commission.id)?.length ?? 0}
              mine={isSeated({ memberId: me.id, commissionId: commission.id })}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
