import { yupResolver } from '@hookform/resolvers/yup';
import { type Commission, type Meeting, meetingSchema } from '@quorate/core';
import { useEffect, useState } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import { mixed } from 'yup';

import { draftOfSlot, type SlotDraft } from '@/components/slotDraft';
import { useProject } from '@/features/project/hooks/useProject';

import {
  type OwnChanges,
  ownChanges,
  type Prefill,
  prefilledSlot,
  valuesOf,
  valuesOfNew,
} from '../formValues';
import type { MeetingValues, Repeat } from '../types';
import { followingDates } from '../utils';
import { useMeeting } from './useMeeting';

// The time and repeat fields show their own errors as they change, and disable the button.
const schema = meetingSchema
  .pick(['title', 'commissionIds', 'location', 'notes'])
  .shape({ slot: mixed<SlotDraft>().required(), repeat: mixed<Repeat>().required() });

export interface MeetingForm {
  fields: UseFormReturn<MeetingValues>;
  /** Without the commissions that have been deleted since they were chosen. */
  values: MeetingValues;
  /** The stored meetings that the form edits, as they were when it was filled. None for a new one. */
  before: Meeting[];
  offered: Commission[];
  dropped: Commission[];
  /** What became of the meeting, if it can no longer be edited. */
  ended: 'cancelled' | 'deleted' | null;
  /** The user's changes, while the form shows someone else's in their place. */
  setAside: OwnChanges | null;
  unsaved: boolean;
  reload(stored: Meeting): void;
  putBack(): void;
  /** Keeps what the form holds, for a meeting of its own. */
  detach(): void;
}

export function useMeetingForm(prefill: Prefill, opened: Meeting | null): MeetingForm {
  const project = useProject();
  const { snapshot, commissions, commissionsIn } = project;
  const inScope = (meeting: Meeting): Meeting[] =>
    prefill.scope === 'following'
      ? [meeting, ...followingDates(snapshot.meetings, meeting)]
      : [meeting];

  const [before, setBefore] = useState(() => (opened ? inScope(opened) : []));
  const [setAside, setSetAside] = useState<OwnChanges | null>(null);
  const [defaultValues] = useState(() =>
    opened
      ? { ...valuesOf(opened), slot: draftOfSlot(prefilledSlot(prefill, opened)) }
      : valuesOfNew(prefill, snapshot, project.myCommissionIds, Date.now())
  );
  const fields = useForm<MeetingValues>({
    defaultValues,
    mode: 'onChange',
    resolver: yupResolver(schema) as Resolver<MeetingValues>,
  });
  const { trigger } = fields;
  useEffect(() => {
    // A poll's question may be longer than a title can be.
    if (defaultValues.title) void trigger('title');
  }, [defaultValues, trigger]);

  const [edited] = before;
  const { meeting: current, lack } = useMeeting(edited?.id);
  // A meeting that was held keeps a commission that has been deleted since.
  const offered = [...new Set([...commissions, ...commissionsIn(current?.commissionIds ?? [])])];
  const values = fields.watch();
  const chosen = commissionsIn(values.commissionIds);

  return {
    fields,
    values: {
      ...values,
      commissionIds: values.commissionIds.filter((id) => offered.some((one) => one.id === id)),
    },
    before,
    offered,
    dropped: chosen.filter((commission) => !offered.includes(commission)),
    ended: current?.status === 'cancelled' ? 'cancelled' : lack === 'deleted' ? lack : null,
    setAside,
    unsaved: fields.formState.isDirty || Object.keys(setAside ?? {}).length > 0,
    reload(stored) {
      // For "this and following", the date that changed may be a later one.
      const fresh = edited && stored.id !== edited.id ? (current ?? edited) : stored;
      setSetAside({ ...setAside, ...ownChanges(fields.getValues(), edited ?? stored) });
      setBefore(inScope(fresh).map((meeting) => (meeting.id === stored.id ? stored : meeting)));
      fields.reset(valuesOf(fresh));
    },
    putBack() {
      fields.reset({ ...fields.getValues(), ...setAside }, { keepDefaultValues: true });
      setSetAside(null);
    },
    detach: () => setBefore([]),
  };
}
