import type { Membership } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COLUMN } from '@/components/column';
import { IconButton } from '@/components/IconButton';
import { PinnedArea } from '@/components/PinnedArea';
import { SeatClashes } from '@/features/conflicts/components/SeatClashes';
import { useProject } from '@/features/project/hooks/useProject';

import { usePendingChanges } from '../hooks/usePendingChanges';
import { useShownRoster } from '../hooks/useShownRoster';

interface ClashTrayProps {
  seats: Membership[];
  onDismiss: () => void;
  /** The list underneath, given the room that it must leave at its foot. */
  children: (clearance: number) => ReactNode;
}

/**
 * Floats the clashes of new seats over the foot of a list. The room kept for it never shrinks, since
 * a list scrolled to its end would then move under the finger.
 */
export function ClashTray({ seats, onDismiss, children }: ClashTrayProps): ReactNode {
  const { t } = useTranslation();
  const [{ height, tallest }, setSize] = useState({ height: 0, tallest: 0 });
  const { firstNames } = useProject().schedule.seating;
  const { isSeated } = useShownRoster();
  const dropped = usePendingChanges().changes.flatMap((change) =>
    change.kind === 'seat' && !change.seated ? [change.seat] : []
  );
  // Someone else may have unticked a seat, and a member has no name here before being saved.
  const taken = seats.filter((seat) => isSeated(seat) && firstNames.has(seat.memberId));

  return (
    <View className="flex-1">
      {children(tallest)}
      <View pointerEvents="box-none" className="absolute inset-x-0 bottom-2">
        <View pointerEvents="box-none" className={COLUMN}>
          <View className="flex-row items-center rounded-xl bg-danger-soft">
            <View
              className="flex-1"
              onLayout={({ nativeEvent: { layout } }) =>
                setSize({ height: layout.height, tallest: Math.max(tallest, layout.height) })
              }>
              <PinnedArea>
                <SeatClashes seats={taken} dropped={dropped} />
              </PinnedArea>
            </View>
            {height > 0 && (
              <IconButton
                icon="close"
                tone="danger"
                label={t('setup.hideClashes')}
                onPress={onDismiss}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}
