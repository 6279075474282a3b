import type { Commission } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useTints } from '@/theme/usePalette';

interface CommissionRowProps {
  commission: Commission;
  count: number;
  mine: boolean;
}

/** Memoised, since the list stays mounted under the grid and would be drawn at each tick. */
export const CommissionRow = memo(function CommissionRow({
  commission: { id, name, colour },
  count,
  mine,
}: CommissionRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tint = useTints()[colour];
  return (
    <Row
      title={name}
      detail={t(mine ? 'commissions.withYou' : 'common.members', { count })}
      leading={
        <View
          className="size-10 items-center justify-center rounded-xl"
          style={{ backgroundColor: tint.soft }}>
          <Icon name="account-group" color={tint.solid} />
        </View>
      }
      onPress={() => navigation.navigate('CommissionDetail', { commissionId: id })}
    />
  );
});
