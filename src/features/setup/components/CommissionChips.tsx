import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CommissionChipButton } from '@/components/CommissionChipButton';
import { PillButton } from '@/components/PillButton';
import { useOffline } from '@/stores/connection';

import { useShownRoster } from '../hooks/useShownRoster';
import { chipsThatFit } from '../layout';

interface CommissionChipsProps {
  /** While commissions are being typed, so that each new one is seen. */
  showAll: boolean;
  onOpen: (commissionId: string) => void;
  onAdd?: () => void;
}

export function CommissionChips({ showAll, onOpen, onAdd }: CommissionChipsProps): ReactNode {
  const { t } = useTranslation();
  const { commissions, unsaved } = useShownRoster();
  const offline = useOffline();
  const { width } = useWindowDimensions();
  const [unfolded, setUnfolded] = useState(false);
  const most = unfolded || showAll ? Infinity : chipsThatFit(commissions, width);
  if (commissions.length === 0 && !onAdd) return null;

  return (
    <View className="mb-2 flex-row flex-wrap gap-x-1.5">
      {commissions.slice(0, most).map((commission) => (
        <CommissionChipButton
          key={commission.id}
          aria-label={t('setup.edit', { name: commission.name })}
          disabled={unsaved.has(commission.id)}

          onPress={() => onOpen(commission.id)}
          commission={commission}
          icon={unsaved.get(commission.id) === 'failed' ? 'alert-circle' : undefined}
        />
      ))}
      {commissions.length > most && (
        <PillButton
          icon="chevron-down"
          label={t('setup.more', { count: commissions.length - most })}
          onPress={() => setUnfolded(true)}
        />
      )}
      {onAdd && (
        <PillButton
          icon="plus"
          label={t('setup.commission')}
          aria-label={t('setup.add.commission')}
          disabled={offline}
          onPress={onAdd}
        />
      )}
    </View>
  );
}
