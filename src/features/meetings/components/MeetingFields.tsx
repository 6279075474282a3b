import { toMillis } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CommissionsField } from '@/components/CommissionsField';
import { FormField } from '@/components/FormField';
import { draftOfSlot, slotOfDraft } from '@/components/slotDraft';
import { SlotFields } from '@/components/SlotFields';
import { OtherProjectsNotice } from '@/features/agenda/components/OtherProjectsNotice';
import { ConflictPanel } from '@/features/conflicts/components/ConflictPanel';
import type { LiveCheck } from '@/features/conflicts/types';
import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';

import type { MeetingForm } from '../hooks/useMeetingForm';
import { RepeatField } from './RepeatField';

export function MeetingFields({ form, check }: { form: MeetingForm; check: LiveCheck }): ReactNode {
  const { t } = useTranslation();
  const { schedule } = useProject();
  const now = useNow();
  const { values } = form;
  const { control } = form.fields;
  const commissions = useController({ control, name: 'commissionIds' });
  const time = useController({ control, name: 'slot' }).field;
  const repeat = useController({ control, name: 'repeat' }).field;
  const live = { slot: slotOfDraft(values.slot), check };
  // A half-typed time would make the panel jump at every key.
  const [held, setHeld] = useState<typeof live | null>(null);
  const shown = held ?? live;

  return (
    <>
      <View className="gap-1">
        <FormField
          control={control}
          name="title"
          label={t('meetings.fields.title')}
          autoFocus={values.title === ''}
          enterKeyHint="done"
        />
        <CommissionsField
          commissions={form.offered}
          seating={schedule.seating}
          chosenIds={values.commissionIds}
          error={commissions.fieldState.error && t('meetings.editor.needsCommission')}
          onChange={commissions.field.onChange}
        />
        <SlotFields
          value={values.slot}
          onChange={time.onChange}
          onTyping={(typing) => setHeld(typing ? shown : null)}
        />
      </View>
      {shown.slot && toMillis(shown.slot.start) < now && (
        <Banner icon="history" text={t('meetings.editor.past')} />
      )}
      <ConflictPanel check={shown.check} onPick={(free) => time.onChange(draftOfSlot(free))}>
        {shown.slot && (
          <OtherProjectsNotice slots={[shown.slot]} commissionIds={values.commissionIds} />
        )}
      </ConflictPanel>
      {form.before.length === 0 && (
        <RepeatField firstDay={values.slot.date} value={values.repeat} onChange={repeat.onChange} />
      )}
      <FormField
        control={control}
        name="location"
        label={t('meetings.fields.location')}
        enterKeyHint="done"
      />
      <FormField
        control={control}
        name="notes"
        label={t('meetings.fields.notes')}
        multiline
        style={{ minHeight: 112 }}
      />
    </>
  );
}
