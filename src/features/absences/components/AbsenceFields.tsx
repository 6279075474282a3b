import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import type { CalendarDay } from '@/components/calendarDays';
import { DateField } from '@/components/DateField';
import { Segments } from '@/components/Segments';
import { TimeField } from '@/components/TimeField';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useFontScale } from '@/theme/fontScale';

import { type AbsenceDraft, lastDayAfterMove } from '../absenceDraft';

const TIME_WIDTH = 128;

interface AbsenceFieldsProps {
  control: Control<{ draft: AbsenceDraft }>;
  today: CalendarDay;
  /** The id of the message under the fields, while there is one. */
  errorId?: string;
}

export function AbsenceFields({ control, today, errorId }: AbsenceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const timeFieldStyle: ViewStyle = {
    width: useIsCompactLayout() ? '100%' : TIME_WIDTH * fontScale,
  };
  const { value: draft, onChange } = useController({ control, name: 'draft' }).field;
  const updateDraft = (changes: Partial<AbsenceDraft>): void => onChange({ ...draft, ...changes });
  const hasTimeFields = draft.extent === 'hours';

  return (
    <View className="gap-3">
      <Segments
        label={t('absences.form.extent')}
        options={[
          { value: 'days', label: t('absences.form.days') },
          { value: 'hours', label: t('absences.form.hours') },
        ]}
        value={draft.extent}
        onChange={(extent) => updateDraft({ extent })}
      />
      <View className="flex-row flex-wrap gap-2">
        <DateField
          label={t('absences.form.from')}
          className="max-w-full grow"
          value={draft.firstDay}
          min={draft.firstDay < today ? draft.firstDay : today}
          onChange={(firstDay) =>
            updateDraft({ firstDay, lastDay: lastDayAfterMove(draft, firstDay) })
          }
        />
        {hasTimeFields && (
          <View style={timeFieldStyle}>
            <TimeField
              label={t('meetings.fields.start')}
              value={draft.start}
              errorId={draft.start ? undefined : errorId}
              onChange={(start) => updateDraft({ start })}
            />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <DateField
          label={t('absences.form.until')}
          className="max-w-full grow"
          value={draft.lastDay}
          min={draft.firstDay}
          onChange={(lastDay) => updateDraft({ lastDay })}
        />
        {hasTimeFields && (
          <View style={timeFieldStyle}>
            <TimeField
              label={t('meetings.fields.end')}
              value={draft.end}
              after={draft.firstDay === draft.lastDay ? draft.start : undefined}
              errorId={draft.start ? errorId : undefined}
              onChange={(end) => updateDraft({ end })}
            />
          </View>
        )}
      </View>
    </View>
  );
}
