import type { Meeting } from '@quorate/core';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { slotOfDraft } from '@/components/slotDraft';
import { UnsavedGuard } from '@/components/UnsavedGuard';
import { WriteNotice } from '@/components/WriteNotice';
import { ConfirmAnywayDialog } from '@/features/conflicts/components/ConfirmAnywayDialog';
import { useLiveCheck } from '@/features/conflicts/hooks/useLiveCheck';
import { failedWith } from '@/services/api/ApiError';
import { useOffline } from '@/stores/connection';

import { detailsOf, type Prefill } from '../formValues';
import { useMeetingForm } from '../hooks/useMeetingForm';
import { useNewIds } from '../hooks/useNewIds';
import { useSaveMeeting } from '../hooks/useSaveMeeting';
import { useShowSaved } from '../hooks/useShowSaved';
import { seriesRequestOf } from '../review';
import { recurrenceOf } from '../rhythms';
import { conflictsOf } from '../submissions';
import type { DateChoices } from '../types';
import { ConfirmButton } from './ConfirmButton';
import { EditorNotices } from './EditorNotices';
import { MeetingFields } from './MeetingFields';
import { SeriesReview } from './SeriesReview';

interface MeetingEditorProps {
  prefill: Prefill;
  opened: Meeting | null;
}

export function MeetingEditor({ prefill, opened }: MeetingEditorProps): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const scroller = useRef<ScrollView>(null);
  const ids = useNewIds();
  const form = useMeetingForm(prefill, opened);
  const { fields, values, before, ended, setAside } = form;
  const [edited] = before;
  const [reviewing, setReviewing] = useState(false);
  const [choices, setChoices] = useState<DateChoices>({});

  const { commissionIds } = values;
  const slot = slotOfDraft(values.slot);
  const details = slot && detailsOf(values, slot, edited);
  const recurrence = recurrenceOf(values.repeat, values.slot.date);
  const series = details && seriesRequestOf(details, slot, recurrence, before);
  const replaces = edited ? before.map(({ id }) => id) : ids.storedIds;
  const check = useLiveCheck(
    slot && commissionIds.length > 0 ? { ...slot, commissionIds, replaces } : null
  );

  const save = useSaveMeeting(check, (error) => {
    const stored = failedWith(error, 'stale_version') && error.details.meeting;
    if (stored && (stored.status === 'scheduled' || stored.id !== edited?.id)) form.reload(stored);
    return failedWith(error, 'stale_version', 'meeting_cancelled');
  });
  const { question, decline } = save;
  useShowSaved(save.savedId);

  // What someone else did to the meeting or its commissions is told at the top of the form.
  const dropped = form.dropped.length;
  useEffect(() => {
    if (!ended && !setAside && dropped === 0) return;
    setReviewing(false);
    decline();
    scroller.current?.scrollTo({ y: 0 });
  }, [ended, setAside, dropped, decline]);

  function proceed(): void {
    if (!slot || !details) return;
    Keyboard.dismiss();
    // Clears the error of an earlier attempt.
    decline();
    if (series) return setReviewing(true);
    const date = { id: edited?.id ?? ids.idFor('meeting'), ...slot, ...check.report };
    save.confirm({ seriesId: null, details, dates: [date], before });
  }

  function submit(): void {
    fields.setValue('commissionIds', commissionIds);
    void fields.handleSubmit(proceed, (errors) => {
      if (errors.title || errors.commissionIds) scroller.current?.scrollTo({ y: 0 });
    })();
  }

  const endsTooSoon = recurrence !== null && recurrence.until < values.slot.date;
  const disabled = offline || !slot || ended !== null || endsTooSoon;

  return (
    <>
      {reviewing && series ? (
        <SeriesReview
          request={series}
          details={details}
          before={before}
          ids={ids}
          save={save}
          choices={choices}
          onChoose={setChoices}
          onBack={() => setReviewing(false)}
        />
      ) : (
        <Screen
          title={t(edited ? 'meetings.editor.edit' : 'meetings.editor.new')}
          subtitle={
            before.length > 1 && t('meetings.series.thisAndNext', { count: before.length - 1 })
          }
          exit="close"
          scrollRef={scroller}
          footer={
            <>
              <WriteNotice error={!question && !ended && save.error} />
              {recurrence || before.length > 1 ? (
                <Button label={t('meetings.series.review')} disabled={disabled} onPress={submit} />
              ) : (
                <ConfirmButton
                  anyway={check.report.conflicts.length > 0}
                  disabled={disabled}
                  busy={save.busy}
                  onPress={submit}
                />
              )}
            </>
          }>
          <EditorNotices form={form} />
          <MeetingFields form={form} check={check} />
        </Screen>
      )}
      {question && (
        <ConfirmAnywayDialog
          conflicts={conflictsOf(question.submission)}
          seen={question.refused && conflictsOf(question.refused)}
          busy={save.busy}
          error={save.error}
          onConfirm={save.accept}
          onDismiss={decline}
        />
      )}
      <UnsavedGuard
        active={(form.unsaved || reviewing) && !save.savedId}
        onBlocked={reviewing ? () => setReviewing(false) : undefined}
      />
    </>
  );
}
