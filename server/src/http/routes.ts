import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncYup } from 'fastify-type-provider-yup';

import type { Creation } from '../changes';
import type { Context } from '../context';

/** Fastify, with each request typed by its route's yup schemas. */
export type Api = Parameters<FastifyPluginAsyncYup>[0];

export type Routes = (api: Api, context: Context) => void | Promise<void>;

export async function sendNothing(reply: FastifyReply, work: Promise<void>): Promise<undefined> {
  await work;
  reply.code(204);
}

export async function sendCreation<T>(reply: FastifyReply, work: Promise<Creation<T>>): Promise<T> {
  const { thing, isNew } = await work;
  reply.code(isNew ? 201 : 200);
  return thing;
}
