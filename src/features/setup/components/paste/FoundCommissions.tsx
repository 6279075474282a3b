import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommissionChipButton } from '@/components/CommissionChipButton';

import type { Preview } from '../../preview';
import { Tally } from './Tally';

interface FoundCommissionsProps {
  commissions: Preview['commissions'];
  onOpen: (name: string) => void;
}

export function FoundCommissions({ commissions, onOpen }: FoundCommissionsProps): ReactNode {
  const { t } = useTranslation();
  if (commissions.length === 0) return null;
  return (
    <View className="gap-1">
      <Tally title={t('common.commissions', { count: commissions.length })} of={commissions} />
      <View className="flex-row flex-wrap gap-x-1.5">
        {commissions.map(({ name, colour, isNew }) => (
          <CommissionChipButton
            key={name}
            aria-label={`${name}, ${t(isNew ? 'setup.paste.new' : 'setup.paste.known')}`}

            onPress={() => onOpen(name)}
            commission={{ name, colour }}
            icon={isNew ? undefined : 'check'}
          />
        ))}
      </View>
    </View>
  );
}
