import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tickable } from '@/components/Tickable';
import { Touchable } from '@/components/Touchable';
import { useTints } from '@/theme/usePalette';

import type { Column } from '../../hooks/useColumns';
import type { Tick } from '../../hooks/useTicks';
import type { PendingChange } from '../../types';

interface Owner {
  memberId: string;
  firstName: string;
  disabled: boolean;
  onTick: Tick;
}

const Cell = memo(function Cell({
  memberId,
  firstName,
  commission,
  left,
  width,
  onTick,
  ...box
}: Owner & Column & { checked: boolean }): ReactNode {
  return (
    <View className="absolute inset-y-0" style={{ left, width }}>
      <Tickable
        label={`${firstName}, ${commission.name}`}
        color={useTints()[commission.colour].solid}
        className="flex-1 justify-center"
        onChange={(seated) => onTick([{ memberId, commissionId: commission.id }], seated)}
        {...box}
      />
    </View>
  );
});

interface PinnedProps {
  scrollX: Animated.Value;
  width: number;
  children: ReactNode;
}

/** Stays at the left edge. A browser's scroll events come a frame late, so there CSS holds it. */
function Pinned({ scrollX, width, children }: PinnedProps): ReactNode {
  return Platform.OS === 'web' ? (
    <View className="sticky left-0 z-10" style={{ width }}>
      {children}
    </View>
  ) : (
    <Animated.View style={{ width, zIndex: 1, transform: [{ translateX: scrollX }] }}>
      {children}
    </Animated.View>
  );
}

interface GridRowProps extends Owner {
  /** The member's commission ids, joined into a string so that `memo` compares them by value. */
  joinedCommissionIds: string;
  state?: PendingChange['state'];
  columns: readonly Column[];
  scrollX: Animated.Value;
  top: number;
  height: number;
  nameWidth: number;
  onOpen: (memberId: string) => void;
}

export const GridRow = memo(function GridRow({
  joinedCommissionIds,
  state,
  columns,
  scrollX,
  top,
  height,
  nameWidth,
  onOpen,
  ...owner
}: GridRowProps): ReactNode {
  const { t } = useTranslation();
  const failed = state === 'failed';
  return (
    <View
      className="absolute inset-x-0 flex-row border-t border-line"
      style={{ top: top - 1, height }}>
      <Pinned scrollX={scrollX} width={nameWidth}>
        <View className="flex-1 bg-card">
          <Touchable
            aria-label={t('setup.edit', { name: owner.firstName })}
            disabled={state !== undefined}
            className="flex-1 flex-row items-center gap-1 pl-3 pr-1"
            onPress={() => onOpen(owner.memberId)}>
            <Text
              variant="label"
              tone={failed ? 'danger' : state ? 'muted' : 'ink'}
              numberOfLines={2}
              className="shrink">
              {owner.firstName}
            </Text>
            {failed && <Icon name="alert-circle" size={16} tone="danger" />}
          </Touchable>
        </View>
      </Pinned>
      <View className="flex-1">
        {columns.map((column) => (
          <Cell
            key={column.commission.id}
            checked={joinedCommissionIds.includes(column.commission.id)}
            {...column}
            {...owner}
          />
        ))}
      </View>
    </View>
  );
});
