import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommissionChip } from '@/components/CommissionChip';
import { Touchable } from '@/components/Touchable';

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
          <Touchable
            key={name}
            aria-label={`${name}, ${t(isNew ? 'setup.paste.new' : 'setup.paste.known')}`}
            className="min-h-11 max-w-full justify-center rounded-full"
            onPress={() => onOpen(name)}>
            <CommissionChip commission={{ name, colour }} icon={isNew ? undefined : 'check'} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
