import { attendeesOf, type Commission, type Seating } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useTints } from '@/theme/usePalette';

import { CommissionChecklist } from './CommissionChecklist';
import { CommissionChip } from './CommissionChip';
import { CHIP_TARGET_CLASSES } from './CommissionChipButton';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Maximum number of chips on the form. With more commissions, selection happens in a sheet. */
const MAX_CHIP_COUNT = 5;

function OfferedChip({ commission }: { commission: Commission }): ReactNode {
  const { solid } = useTints()[commission.colour];
  return (
    <View className="flex-row items-center gap-1.5 px-2.5 py-1">
      <View className="absolute inset-0 rounded-2xl border border-outline" />
      <View className="size-2 rounded-full border" style={{ borderColor: solid }} />
      <Text variant="tag" tone="muted" className="shrink">
        {commission.name}
      </Text>
      <Icon name="plus" size={16} />
    </View>
  );
}

interface CommissionsFieldProps {
  commissions: readonly Commission[];
  seating: Seating;
  chosenIds: readonly string[];
  onChange: (chosenIds: string[]) => void;
  error?: string | null;
}

/** Multi-select for commissions that also shows the resulting attendee count. */
export function CommissionsField({
  commissions,
  seating,
  chosenIds,
  onChange,
  error,
}: CommissionsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showsAllInline = commissions.length <= MAX_CHIP_COUNT;
  const chipCommissions = showsAllInline
    ? commissions
    : commissions.filter(({ id }) => chosenIds.includes(id));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View role="group" aria-label={t('meetings.fields.commissions')}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {chipCommissions.slice(0, MAX_CHIP_COUNT).map((commission) => {
          const isSelected = chosenIds.includes(commission.id);
          const otherIds = chosenIds.filter((id) => id !== commission.id);
          return (
            <Touchable
              key={commission.id}
              role="checkbox"
              aria-label={commission.name}
              aria-checked={isSelected}
              className={CHIP_TARGET_CLASSES}
              onPress={() => onChange(isSelected ? otherIds : [...otherIds, commission.id])}>
              {isSelected ? (
                <CommissionChip commission={commission} icon={showsAllInline ? 'check' : 'close'} />
              ) : (
                <OfferedChip commission={commission} />
              )}
            </Touchable>
          );
        })}
        {chipCommissions.length > MAX_CHIP_COUNT && (
          <PillButton
            label={t('meetings.fields.more', { count: chipCommissions.length - MAX_CHIP_COUNT })}
            onPress={openSheet}
          />
        )}
        {!showsAllInline && (
          <PillButton
            icon="plus"
            label={t('meetings.fields.commission')}
            aria-label={t('meetings.fields.addCommission')}
            onPress={openSheet}
          />
        )}
        {chosenIds.length > 0 && (
          <Text variant="small" tone="muted" className="ml-auto">
            {t('common.people', { count: attendeesOf(seating, chosenIds).size })}
          </Text>
        )}
      </View>
      <FieldError message={error} />
      {isSheetOpen && (
        <Sheet
          title={t('meetings.fields.commissions')}
          dismissLabel={t('common.done')}
          onDismiss={() => setIsSheetOpen(false)}>
          <CommissionChecklist
            commissions={commissions}
            chosenIds={chosenIds}
            onChange={onChange}
            detailOf={({ id }) => t('common.members', { count: attendeesOf(seating, [id]).size })}
          />
        </Sheet>
      )}
    </View>
  );
}
