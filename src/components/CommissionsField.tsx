import { attendeesOf, type Commission, type Seating } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useTints } from '@/theme/usePalette';

import { CommissionChecklist } from './CommissionChecklist';
import { CommissionChip } from './CommissionChip';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Up to this many, every commission is on the form, one tap away. */
const FEW = 5;
const CHIP_TARGET = 'min-h-11 max-w-full justify-center rounded-2xl';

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

/** Chooses commissions, and says how many people that makes. */
export function CommissionsField({
  commissions,
  seating,
  chosenIds,
  onChange,
  error,
}: CommissionsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const few = commissions.length <= FEW;
  const shown = few ? commissions : commissions.filter(({ id }) => chosenIds.includes(id));

  return (
    <View role="group" aria-label={t('meetings.fields.commissions')}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {shown.map((commission) => {
          const chosen = chosenIds.includes(commission.id);
          const others = chosenIds.filter((id) => id !== commission.id);
          return (
            <Touchable
              key={commission.id}
              role="checkbox"
              aria-label={commission.name}
              aria-checked={chosen}
              className={CHIP_TARGET}
              onPress={() => onChange(chosen ? others : [...others, commission.id])}>
              {chosen ? (
                <CommissionChip commission={commission} icon={few ? 'check' : 'close'} />
              ) : (
                <OfferedChip commission={commission} />
              )}
            </Touchable>
          );
        })}
        {!few && (
          <PillButton
            icon="plus"
            label={t('meetings.fields.commission')}
            aria-label={t('meetings.fields.addCommission')}
            onPress={() => {
              Keyboard.dismiss();
              setOpen(true);
            }}
          />
        )}
        {chosenIds.length > 0 && (
          <Text variant="small" tone="muted" className="ml-auto">
            {t('common.people', { count: attendeesOf(seating, chosenIds).size })}
          </Text>
        )}
      </View>
      <FieldError message={error} />
      {open && (
        <Sheet
          title={t('meetings.fields.commissions')}
          dismissLabel={t('common.done')}
          onDismiss={() => setOpen(false)}>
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
