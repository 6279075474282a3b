import { type Absence, type Slot, toMillis } from '@quorate/core';
import { type ReactNode, useId, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { goBack } from '@/app/navigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { dayOf } from '@/components/calendarDays';
import { FieldError } from '@/components/FieldError';
import { getInvalidTimeMessage } from '@/components/invalidTimeMessage';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { UnsavedGuard } from '@/components/UnsavedGuard';
import { WriteNotice } from '@/components/WriteNotice';
import { useProject } from '@/features/project/hooks/useProject';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { useNow } from '@/hooks/useNow';
import { formatSlot } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { newId } from '@/services/ids';
import { useOffline } from '@/stores/connection';

import { blankDraft, draftOfAbsence, problemOfAbsence, slotOfAbsence } from '../absenceDraft';
import { useSaveAbsence } from '../hooks/useSaveAbsence';
import { meetingsMissed } from '../utils';
import { AbsenceFields } from './AbsenceFields';

/** A time that is half typed is not worth an error. */
const TYPING_PAUSE_MS = 500;
const MOST_MISSED = 5;

function problemOf(slot: Slot | null, now: number): string | null {
  if (!slot) return getInvalidTimeMessage();
  return problemOfAbsence(slot) ?? (toMillis(slot.end) > now ? null : i18n.t('absences.form.past'));
}

export function AbsenceForm({ stored }: { stored?: Absence }): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const offline = useOffline();
  const now = useNow();
  const errorId = useId();
  const [id] = useState(() => stored?.id ?? newId());
  const save = useSaveAbsence(!stored);
  const { control, formState } = useForm({
    defaultValues: { draft: stored ? draftOfAbsence(stored) : blankDraft(dayOf(now)) },
  });

  const slot = slotOfAbsence(useWatch({ control, name: 'draft' }));
  const problem = problemOf(slot, now);
  const [lasting] = useDebounce(problem !== null, TYPING_PAUSE_MS);
  const error = lasting ? problem : null;
  const missed = slot && !problem ? meetingsMissed(project, slot, now) : [];

  useLeaveWhenDone(save.isSuccess, goBack);

  return (
    <Screen
      title={t(stored ? 'absences.change' : 'absences.add')}
      exit="close"
      footer={
        <>
          <WriteNotice error={save.error} />
          <Button
            label={t('common.save')}
            disabled={offline || problem !== null}
            busy={save.isPending}
            onPress={() => slot && save.mutate({ id, ...slot })}
          />
        </>
      }>
      <AbsenceFields control={control} today={dayOf(now)} errorId={error ? errorId : undefined} />
      <FieldError id={errorId} message={error} />
      {missed.length > 0 && (
        <Banner icon="calendar-alert" text={t('absences.missed', { count: missed.length })}>
          {missed.slice(0, MOST_MISSED).map((meeting) => (
            <Text key={meeting.id} variant="small">
              {meeting.title} · {formatSlot(meeting)}
            </Text>
          ))}
          {missed.length > MOST_MISSED && (
            <Text variant="small">
              {t('absences.more', { count: missed.length - MOST_MISSED })}
            </Text>
          )}
        </Banner>
      )}
      <Text variant="small" tone="muted" className="px-1">
        {t('absences.privacy')}
      </Text>
      <UnsavedGuard active={formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}
