import { yupResolver } from '@hookform/resolvers/yup';
import { isPollClosed, type Poll, pollSchema } from '@quorate/core';
import { useEffect } from 'react';
import { type FieldErrors, type Resolver, useForm, type UseFormReturn } from 'react-hook-form';

import { i18n } from '@/i18n/i18n';

import { inputOfDraft } from '../draft';
import type { PollDraft } from '../types';

const judge = yupResolver(pollSchema);

/** Judges a draft by what it would send. The two have the same field names. */
const resolver: Resolver<PollDraft, { stored?: Poll }> = async (draft, context) => {
  const input = inputOfDraft(draft, context?.stored);
  const options = { fields: {}, shouldUseNativeValidation: false };
  const errors = (await judge(input, undefined, options)).errors as FieldErrors<PollDraft>;
  if (input.closesAt && isPollClosed({ status: 'open', closesAt: input.closesAt }, Date.now()))
    errors.closesAt = { type: 'past', message: i18n.t('polls.editor.closesInPast') };
  return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: draft, errors: {} };
};

export function usePollForm(defaultValues: PollDraft, stored?: Poll): UseFormReturn<PollDraft> {
  const form = useForm({ defaultValues, resolver, context: { stored } });
  const { watch, trigger } = form;
  const { isSubmitted } = form.formState;

  // One field can mend another's error, as with two equal options, so a change judges them all.
  useEffect(() => {
    if (isSubmitted) return watch(() => void trigger()).unsubscribe;
  }, [isSubmitted, watch, trigger]);

  return form;
}
