import {
  commissionSchema,
  idSchema,
  memberSchema,
  newCommissionSchema,
  newMemberSchema,
  rosterImportSchema,
  seatChangesSchema,
} from '@quorate/core';

import { found } from '../../errors';
import * as answers from '../../http/answers';
import { type Routes, sendCreation, sendNothing } from '../../http/routes';
import { listsOf } from './cache';
import { addCommission, deleteCommission, editCommission } from './commissions';
import { importRoster } from './import';
import { addMember, deleteMember, renameMember } from './members';
import { changeSeats } from './seats';

export const registerRosterRoutes: Routes = (api) => {
  api.get(
    '/projects/:id/roster',
    {
      config: { access: 'token' },
      schema: {
        summary: 'Read the members, commissions and seats',
        params: idSchema,
        response: { 200: answers.roster },
      },
    },
    (request) =>
      request.readProject(async ({ data, roster }) => {
        const { name } = found(await data.project.get());
        return { name, ...listsOf(roster) };
      })
  );

  api.post(
    '/roster/import',
    {
      schema: {
        summary:
          "Merge a roster by name, all or nothing; a member's `commissions` are indexes into `commissions`",
        body: rosterImportSchema,
        response: { 200: answers.importOutcome },
      },
    },
    (request) => request.change('roster', (change) => importRoster(change, request.body))
  );

  api.patch(
    '/memberships',
    {
      schema: {
        summary: 'Add and remove seats',
        body: seatChangesSchema,
        response: answers.nothing,
      },
    },
    (request, reply) =>
      sendNothing(
        reply,
        request.change('roster', (change) => changeSeats(change, request.body))
      )
  );

  api.post(
    '/members',
    {
      config: { access: 'token' },
      schema: {
        summary: 'Add a member; a token with no name claims it in the same step',
        body: newMemberSchema,
        response: answers.creation(answers.member),
      },
    },
    (request, reply) =>
      sendCreation(
        reply,
        request.change('roster', (change) => addMember(change, request.body))
      )
  );

  api.put(
    '/members/:id',
    {
      schema: {
        summary: 'Rename a member',
        params: idSchema,
        body: memberSchema,
        response: { 200: answers.member },
      },
    },
    (request) =>
      request.change('roster', (change) => renameMember(change, request.params.id, request.body))
  );

  api.delete(
    '/members/:id',
    {
      schema: {
        summary: 'Delete a member, with their seats, votes and absences',
        params: idSchema,
        response: answers.nothing,
      },
    },
    (request, reply) =>
      sendNothing(
        reply,
        request.change('roster', (change) => deleteMember(change, request.params.id))
      )
  );

  api.post(
    '/commissions',
    {
      schema: {
        summary: 'Add a commission',
        body: newCommissionSchema,
        response: answers.creation(answers.commission),
      },
    },
    (request, reply) =>
      sendCreation(
        reply,
        request.change('roster', (change) => addCommission(change, request.body))
      )
  );

  api.put(
    '/commissions/:id',
    {
      schema: {
        summary: 'Rename or recolour a commission',
        params: idSchema,
        body: commissionSchema,
        response: { 200: answers.commission },
      },
    },
    (request) =>
      request.change('roster', (change) => editCommission(change, request.params.id, request.body))
  );

  api.delete(
    '/commissions/:id',
    {
      schema: {
        summary: 'Delete a commission and cancel the meetings to come that are its alone',
        params: idSchema,
        response: answers.nothing,
      },
    },
    (request, reply) =>
      sendNothing(
        reply,
        request.change('roster', (change) => deleteCommission(change, request.params.id))
      )
  );
};
