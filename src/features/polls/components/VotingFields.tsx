import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dayOf } from '@/components/calendarDays';
import { DateField } from '@/components/DateField';
import { FieldError } from '@/components/FieldError';
import { getInvalidTimeMessage } from '@/components/invalidTimeMessage';
import { RowCard } from '@/components/RowCard';
import { SwitchRow } from '@/components/SwitchRow';
import { TimeField } from '@/components/TimeField';
import { useFontScale } from '@/theme/fontScale';

import { usualClosing } from '../draft';
import type { PollDraft } from '../types';

const TIME_FIELD_WIDTH = 128;

/** Multiple choice and the closing date. */
export function VotingFields({ staysMultiple }: { staysMultiple: boolean }): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { field: multiple } = useController<PollDraft, 'multiChoice'>({ name: 'multiChoice' });
  const { field, fieldState } = useController<PollDraft, 'closesAt'>({ name: 'closesAt' });
  const closing = field.value;

  return (
    <>
      <RowCard className="mt-2">
        <SwitchRow
          label={t('polls.editor.multiChoice')}
          detail={t(staysMultiple ? 'polls.editor.staysMultiple' : 'polls.editor.multiChoiceHint')}
          on={staysMultiple || multiple.value}
          disabled={staysMultiple}
          onChange={multiple.onChange}
        />
        <SwitchRow
          label={t('polls.editor.closing')}
          detail={t('polls.editor.closingHint')}
          on={closing !== null}
          onChange={(on) => field.onChange(on ? usualClosing() : null)}
        />
      </RowCard>
      {closing && (
        <View className="gap-1">
          <View className="flex-row flex-wrap gap-2">
            <DateField
              label={t('polls.editor.closingDay')}
              className="max-w-full grow"
              min={dayOf(Date.now())}
              value={closing.day}
              onChange={(day) => field.onChange({ ...closing, day })}
            />
            <View className="max-w-full grow" style={{ width: TIME_FIELD_WIDTH * fontScale }}>
              <TimeField
                label={t('polls.editor.closingTime')}

                value={closing.clock}
                onChange={(clock) => field.onChange({ ...closing, clock })}
              />
            </View>
          </View>
          {fieldState.error && (
            <FieldError
              message={closing.clock ? fieldState.error.message : getInvalidTimeMessage()}
            />
          )}
        </View>
      )}
    </>
  );
}
