import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';

import { Badge } from '@/components/Badge';
import { CardSlice } from '@/components/CardSlice';
import { COLUMN } from '@/components/column';
import { EmptyState } from '@/components/EmptyState';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { useScrollViewTabIndex } from '@/hooks/useScrollViewTabIndex';
import { formatNames } from '@/i18n/format';
import { usePalette } from '@/theme/usePalette';

import type { ListedName } from '../types';

/** Enough for two people of one first name to tell which is which. */
const COMMISSIONS_SHOWN = 3;

interface NameListProps {
  names: ListedName[];
  busyId: string | undefined;
  disabled: boolean;
  onPick: (name: ListedName) => void;
}

export function NameList({ names, busyId, disabled, onPick }: NameListProps): ReactNode {
  const { t } = useTranslation();
  const tabIndex = useScrollViewTabIndex();
  const { primary } = usePalette();

  function renderStatus({ id, claimed }: ListedName): ReactNode {
    if (id === busyId) return <ActivityIndicator aria-hidden color={primary} />;
    return claimed ? <Badge label={t('join.name.inUse')} /> : undefined;
  }

  return (
    <FlatList
      tabIndex={tabIndex}
      data={names}
      keyExtractor={({ id }) => id}
      initialNumToRender={14}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={clsx(COLUMN, 'pb-6')}
      ListEmptyComponent={
        <EmptyState
          icon="account-search-outline"
          title={t('join.name.noMatch')}
          hint={t('join.name.noMatchHint')}
        />
      }
      renderItem={({ item, index }) => (
        <CardSlice index={index} count={names.length}>
          <Row
            title={item.firstName}
            detail={formatNames(item.commissionNames, COMMISSIONS_SHOWN)}
            maxDetailLines={1}
            tone={item.claimed ? 'muted' : 'ink'}
            leading={<Initials name={item.firstName} greyed={item.claimed} />}
            trailing={renderStatus(item)}
            disabled={disabled}
            onPress={() => onPick(item)}
          />
        </CardSlice>
      )}
    />
  );
}
