import { absenceSchema, idSchema, newAbsenceSchema } from '@quorate/core';

import * as answers from '../../http/answers';
import { type Routes, sendCreation, sendNothing } from '../../http/routes';
import { addAbsence, moveAbsence, removeAbsence } from './service';

export const absenceRoutes: Routes = (api) => {
  api.post(
    '/absences',
    {
      schema: {
        summary: 'Record a time when the caller is unavailable',
        body: newAbsenceSchema,
        response: answers.creation(answers.absence),
      },
    },
    (request, reply) =>
      sendCreation(
        reply,
        request.change('plans', (change) => addAbsence(change, request.body))
      )
  );

  api.put(
    '/absences/:id',
    {
      schema: {
        summary: "Change one's own absence",
        params: idSchema,
        body: absenceSchema,
        response: { 200: answers.absence },
      },
    },
    (request) =>
      request.change('plans', (change) => moveAbsence(change, request.params.id, request.body))
  );

  api.delete(
    '/absences/:id',
    {
      schema: { summary: "Remove one's own absence", params: idSchema, response: answers.nothing },
    },
    (request, reply) =>
      sendNothing(
        reply,
        request.change('plans', (change) => removeAbsence(change, request.params.id))
      )
  );
};
