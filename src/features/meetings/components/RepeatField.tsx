import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { CalendarDay } from '@/components/calendarDays';
import { DateField } from '@/components/DateField';
import { Icon } from '@/components/Icon';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { describeRhythm } from '../describeRhythm';
import { recurrenceOf, rhythmsFrom } from '../rhythms';
import type { Repeat } from '../types';

interface RepeatFieldProps {
  firstDay: CalendarDay;
  value: Repeat;
  onChange: (repeat: Repeat) => void;
}

export const RepeatField = memo(function RepeatField({
  firstDay,
  value,
  onChange,
}: RepeatFieldProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const recurrence = recurrenceOf(value, firstDay);
  const chosen = recurrence?.every ?? null;
  const label = t('meetings.repeat.label');

  return (
    <View className="gap-1">
      <Touchable
        aria-label={`${label}, ${describeRhythm(chosen, firstDay)}`}
        className="min-h-11 flex-row items-center gap-3 rounded-xl px-1"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}>
        <Icon name="repeat" tone={chosen ? 'primary' : 'muted'} />
        <Text variant={chosen ? 'strong' : 'body'} className="flex-1">
          {describeRhythm(chosen, firstDay)}
        </Text>
        <Icon name="chevron-right" />
      </Touchable>
      {recurrence && (
        <DateField
          label={t('meetings.repeat.until')}
          value={recurrence.until}
          min={firstDay}
          error={recurrence.until < firstDay ? t('meetings.repeat.untilTooSoon') : null}
          onChange={(until) => onChange({ ...value, until })}
        />
      )}
      {open && (
        <Sheet title={label} onDismiss={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label} className="-mx-4">
            {[null, ...rhythmsFrom(firstDay)].map((every) => (
              <RadioRow
                key={every ?? 'never'}
                label={describeRhythm(every, firstDay)}
                checked={every === chosen}
                onPress={() => {
                  setOpen(false);
                  onChange({ ...value, every });
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
});
