import { type Commission, searchByName } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTints } from '@/theme/usePalette';

import { CheckRow } from './CheckRow';
import { SearchField } from './SearchField';
import { Text } from './Text';

export const MIN_COMMISSIONS_FOR_SEARCH = 13;

interface CommissionChecklistProps {
  commissions: readonly Commission[];
  chosenIds: readonly string[];
  onChange: (chosenIds: string[]) => void;
  detailOf?: (commission: Commission) => string;
}

/** The body of a sheet that chooses commissions, with a search once there are many. */
export function CommissionChecklist({
  commissions,
  chosenIds,
  onChange,
  detailOf,
}: CommissionChecklistProps): ReactNode {
  const { t } = useTranslation();
  const tints = useTints();
  const [query, setQuery] = useState('');
  const matches = searchByName(commissions, ({ name }) => name, query);

  return (
    <>
      {commissions.length >= MIN_COMMISSIONS_FOR_SEARCH && (
        <SearchField label={t('common.searchCommissions')} value={query} onChange={setQuery} />
      )}
      {query !== '' && matches.length === 0 && <Text tone="muted">{t('common.noMatch')}</Text>}
      <View className="-mx-4">
        {matches.map((commission) => (
          <CheckRow
            key={commission.id}
            label={commission.name}
            detail={detailOf?.(commission)}
            color={tints[commission.colour].solid}
            checked={chosenIds.includes(commission.id)}
            onChange={(checked) =>
              onChange(
                checked
                  ? [...chosenIds, commission.id]
                  : chosenIds.filter((id) => id !== commission.id)
              )
            }
          />
        ))}
      </View>
    </>
  );
}
