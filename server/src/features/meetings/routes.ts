import {
  cancelSchema,
  conflictQuerySchema,
  idSchema,
  meetingEditSchema,
  newMeetingSchema,
  rangeSchema,
} from '@quorate/core';

import { found } from '../../errors';
import * as answers from '../../http/answers';
import { type Routes, sendCreation, sendNothing } from '../../http/routes';
import {
  cancelMeeting,
  checkSlot,
  createMeeting,
  deleteMeeting,
  editMeeting,
  readRange,
} from './service';

export const registerMeetingRoutes: Routes = (api, context) => {
  api.get(
    '/projects/:id/meetings',
    {
      schema: {
        summary: 'Read the meetings that overlap a range of up to 400 days',
        params: idSchema,
        querystring: rangeSchema,
        response: { 200: answers.meetingRange },
      },
    },
    (request) => request.readProject(({ data }) => readRange(data, request.query))
  );

  api.get(
    '/meetings/:id',
    {
      schema: {
        summary: 'Read a meeting, however old',
        params: idSchema,
        response: { 200: answers.meeting },
      },
    },
    async ({ caller, params }) =>
      found(await context.store.of(caller.projectId).meetings.get(params.id))
  );

  api.post(
    '/meetings/conflicts',
    {
      schema: {
        summary: 'See who is already booked in a slot',
        body: conflictQuerySchema,
        response: { 200: answers.conflictReport },
      },
    },
    (request) =>
      request.readProject((view) => checkSlot(context, request.caller, view, request.body))
  );

  api.post(
    '/meetings',
    {
      schema: {
        summary: 'Schedule a meeting, acknowledging its conflicts by their fingerprint',
        body: newMeetingSchema,
        response: answers.creation(answers.meeting),
      },
    },
    (request, reply) =>
      sendCreation(
        reply,
        request.change('plans', (change) => createMeeting(change, request.body))
      )
  );

  api.put(
    '/meetings/:id',
    {
      schema: {
        summary: 'Edit a meeting, given its version and the fingerprint of its conflicts',
        params: idSchema,
        body: meetingEditSchema,
        response: { 200: answers.meeting },
      },
    },
    (request) =>
      request.change('plans', (change) => editMeeting(change, request.params.id, request.body))
  );

  api.post(
    '/meetings/:id/cancel',
    {
      schema: {
        summary: 'Cancel a meeting',
        params: idSchema,
        body: cancelSchema,
        response: { 200: answers.meeting },
      },
    },
    (request) =>
      request.change('plans', (change) =>
        cancelMeeting(change, request.params.id, request.body.version)
      )
  );

  api.delete(
    '/meetings/:id',
    {
      schema: {
        summary: 'Delete a meeting for good (its creator only)',
        params: idSchema,
        response: answers.nothing,
      },
    },
    (request, reply) =>
      sendNothing(
        reply,
        request.change('plans', (change) => deleteMeeting(change, request.params.id))
      )
  );
};
