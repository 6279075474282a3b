import { randomUUID } from 'node:crypto';

import { NO_CONFLICTS } from '@quorate/core';
import { ArraySchema, ObjectSchema } from 'yup';

import type { RouteEntry } from '../../../server/src/http/routeTable';
import type { Answer, Device } from '../../server/client';
import { listen } from '../../server/events';
import { loadRouteTable } from '../../server/memory/server';
import { getFutureSlot } from './futureSlots';
import type { SampleProject } from './sampleProject';
import { times } from './town';

export interface RouteRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Read from the server, so that tests over it cover a new route automatically. */
export const ROUTES = await loadRouteTable();

let exampleCount = 0;

/** A valid value for each field name. Names and times differ on each call, so they never collide. */
function createExamples(
  { ids, code, feedSecret }: SampleProject,
  parentName: string,
  fields: object
) {
  exampleCount += 1;
  const { start, end } = getFutureSlot(100 + exampleCount);
  const text = `Private ${exampleCount}`;
  return {
    // An object with a version edits a stored meeting. Any other id is for a new row.
    id: 'version' in fields ? ids.occurrences : randomUUID(),
    memberId: parentName === 'add' ? ids.memberOutsideFinance : ids.members,
    meetingId: ids.occurrences,
    commissionId: ids.commissions,
    commissionIds: ids.commissions,
    optionIds: ids.options,
    commissions: 0,
    code,
    secret: feedSecret,
    deviceId: randomUUID(),
    platform: 'android',
    notificationsOn: true,
    takeOver: false,
    name: text,
    firstName: text,
    title: text,
    location: text,
    notes: text,
    question: text,
    label: text,
    colour: 'teal',
    start,
    end,
    slotStart: start,
    slotEnd: end,
    from: start,
    to: end,
    closesAt: end,
    until: getFutureSlot(500 + exampleCount).end.slice(0, 10),
    timezone: 'Europe/Paris',
    every: 'week',
    version: 1,
    acknowledged: NO_CONFLICTS,
    kind: 'date',
    multiChoice: true,
    targetAll: false,
  };
}

function buildValue(schema: unknown, project: SampleProject, fieldName = '', example?: unknown) {
  if (schema instanceof ArraySchema) {
    const itemCount = fieldName === 'options' ? 2 : 1;
    return times(itemCount, () => buildValue(schema.innerType, project, fieldName, example));
  }
  if (schema instanceof ObjectSchema) {
    const examples = createExamples(project, fieldName, schema.fields);
    return Object.fromEntries(
      Object.entries(schema.fields).map(([name, field]) => [
        name,
        buildValue(field, project, name, examples[name]),
      ])
    );
  }
  if (schema && example === undefined)
    throw new Error(`createExamples has no value for the field "${fieldName}".`);
  return example;
}

/** A request that `route` accepts from `getAuthorisedDevice`, with every field of its schemas. */
export function buildValidRequest(route: RouteEntry, project: SampleProject): RouteRequest {
  const params = buildValue(route.params, project);
  if (params?.id) params.id = project.ids[route.url.split('/')[1]];
  return {
    params,
    query: buildValue(route.querystring, project),
    body: buildValue(route.body, project),
  };
}

export function getAuthorisedDevice(route: RouteEntry, { creator, marc }: SampleProject): Device {
  return route.url.startsWith('/projects') ? creator : marc;
}

function encodeUrlValue(value: unknown): string {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

/** An event stream has no complete body, so one that opens is closed and reported as status 200. */
export async function sendRequest(
  device: Device,
  { method, url }: RouteEntry,
  { params, query, body }: RouteRequest
): Promise<Partial<Answer>> {
  const path = url.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params?.[name]));
  if (path === `/projects/${device.projectId}/events` && device.token) {
    const stream = await listen(device).catch(() => null);
    stream?.close();
    if (stream) return { status: 200 };
  }
  const pairs = Object.entries(query ?? {}).map(
    ([name, value]) => `${encodeUrlValue(name)}=${encodeUrlValue(value)}`
  );
  return device.send(method, query ? `${path}?${pairs.join('&')}` : path, body);
}

export function sendValidRequest(
  route: RouteEntry,
  project: SampleProject,
  device = getAuthorisedDevice(route, project)
): Promise<Partial<Answer>> {
  return sendRequest(device, route, buildValidRequest(route, project));
}
