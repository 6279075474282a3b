import { idSchema, newPollSchema, pollSchema, voteSchema } from '@quorate/core';

import * as answers from '../../http/answers';
import { type Routes, sendCreation, sendNothing } from '../../http/routes';
import { closePoll, createPoll, deletePoll, editPoll, vote } from './service';

export const pollRoutes: Routes = (api) => {
  api.post(
    '/polls',
    {
      schema: {
        summary: 'Open a poll',
        body: newPollSchema,
        response: answers.creation(answers.poll),
      },
    },
    (request, reply) =>
      sendCreation(
        reply,
        request.change('plans', (change) => createPoll(change, request.body))
      )
  );

  api.put(
    '/polls/:id',
    {
      schema: {
        summary: 'Edit an open poll; its options freeze at the first vote',
        params: idSchema,
        body: pollSchema,
        response: { 200: answers.poll },
      },
    },
    (request) =>
      request.change('plans', (change) => editPoll(change, request.params.id, request.body))
  );

  api.post(
    '/polls/:id/votes',
    {
      schema: {
        summary: "Replace the caller's whole choice; an empty one withdraws the vote",
        params: idSchema,
        body: voteSchema,
        response: { 200: answers.poll },
      },
    },
    (request) =>
      request.change('plans', (change) => vote(change, request.params.id, request.body.optionIds))
  );

  api.post(
    '/polls/:id/close',
    {
      schema: {
        summary: 'Close a poll (its author, or anyone once the author is deleted)',
        params: idSchema,
        response: { 200: answers.poll },
      },
    },
    (request) => request.change('plans', (change) => closePoll(change, request.params.id))
  );

  api.delete(
    '/polls/:id',
    { schema: { summary: 'Delete a poll for good', params: idSchema, response: answers.nothing } },
    (request, reply) =>
      sendNothing(
        reply,
        request.change('plans', (change) => deletePoll(change, request.params.id))
      )
  );
};
