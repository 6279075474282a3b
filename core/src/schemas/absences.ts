import type { InferType } from 'yup';

import { LIMITS } from '../limits';
import { id, record } from './fields';
import { endOf, instant, upToDays } from './timeFields';

export const absenceSchema = record({
  start: instant(),
  end: endOf('start', upToDays(LIMITS.absenceDays)),
});

export const newAbsenceSchema = absenceSchema.shape({ id: id() });
export type NewAbsence = InferType<typeof newAbsenceSchema>;
