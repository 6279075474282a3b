import { idSchema, joinSchema, newProjectSchema } from '@quorate/core';

import { addressOf } from '../../http/access';
import * as answers from '../../http/answers';
import { type Routes, sendNothing } from '../../http/routes';
import { createProject, deleteProject, joinProject, regenerateCode } from './service';

export const projectRoutes: Routes = (api, context) => {
  api.post(
    '/projects',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Create a project, its creator and their token',
        body: newProjectSchema,
        response: { 201: answers.createdProject },
      },
    },
    async (request, reply) => {
      const project = await createProject(context, request.body, addressOf(request));
      reply.code(201);
      return project;
    }
  );

  api.post(
    '/projects/join',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Exchange a code for a token that holds no name yet',
        body: joinSchema,
        response: { 200: answers.joinedProject },
      },
    },
    (request) => joinProject(context, request.body, addressOf(request))
  );

  api.post(
    '/projects/:id/code',
    {
      schema: {
        summary: 'Regenerate the code and end the tokens that hold no name (creator only)',
        params: idSchema,
        response: { 200: answers.code },
      },
    },
    (request) => request.change('plans', regenerateCode)
  );

  api.delete(
    '/projects/:id',
    {
      schema: {
        summary: 'Close the project now and erase it in 30 days (creator only)',
        params: idSchema,
        response: answers.nothing,
      },
    },
    (request, reply) => sendNothing(reply, request.change('plans', deleteProject))
  );
};
