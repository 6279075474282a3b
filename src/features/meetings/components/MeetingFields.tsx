import { toMillis } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CommissionsField } from '@/components/CommissionsField';
import { FormField } from '@/components/FormField';
import { draftOfSlot, type SlotDraft, slotOfDraft } from '@/components/slotDraft';
import { SlotFields } from '@/components/SlotFields';
import { OtherProjectsNotice } from '@/features/agenda/components/OtherProjectsNotice';
import { ConflictPanel } from '@/features/conflicts/components/ConflictPanel';
import type { LiveCheck } from '@/features/conflicts/types';
import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';

import type { MeetingForm } from '../hooks/useMeetingForm';
import { RepeatField } from './RepeatField';

const NOTES_STYLE = { minHeight: 112 };

export function MeetingFields({ form, check }: { form: MeetingForm; check: LiveCheck }): ReactNode {
  const { t } = useTranslation();
  const { schedule } = useProject();
  const now = useNow();
  const { values } = form;
  const { control, setValue } = form.fields;
  const commissions = useController({ control, name: 'commissionIds' });
  const repeat = useController({ control, name: 'repeat' }).field;
  const current = { slot: slotOfDraft(values.slot), check };
  // The panel is frozen while a time is partly typed, so that it does not shift at each keystroke.
  const [frozen, setFrozen] = useState<typeof current | null>(null);
  const displayed = frozen ?? current;

  // `SlotFields` validates itself. Unlike a controller, `setValue` skips the async resolver and
  // the second render that follows it.
  function setSlot(draft: SlotDraft): void {
    setValue('slot', draft, { shouldDirty: true });
  }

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
          onChange={setSlot}
          onTyping={(isTyping) => setFrozen(isTyping ? displayed : null)}
        />
      </View>
      {displayed.slot && toMillis(displayed.slot.start) < now && (
        <Banner icon="history" text={t('meetings.editor.past')} />
      )}
      <ConflictPanel check={displayed.check} onPick={(slot) => setSlot(draftOfSlot(slot))}>
        {displayed.slot && (
          <OtherProjectsNotice slots={[displayed.slot]} commissionIds={values.commissionIds} />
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
        style={NOTES_STYLE}
      />
    </>
  );
}
