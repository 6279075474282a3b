import type { Snapshot } from '@quorate/core';

import { readEventStream } from './eventStream';
import { type Call, createTransport, type Route, type Transport } from './transport';
import type { Api, Credentials, ProjectApi } from './types';

function callerFor(transport: Transport, credentials: Credentials | null) {
  return async <T>(route: Route, call?: Call): Promise<T> =>
    (await transport.request<T>(credentials, route, call)).data;
}

function projectApi(serverUrl: string, transport: Transport, credentials: Credentials): ProjectApi {
  const call = callerFor(transport, credentials);
  const project = { id: credentials.projectId };
  return {
    async snapshot(known) {
      const { status, data, headers } = await transport.request<Snapshot>(
        credentials,
        'GET /projects/:id/snapshot',
        {
          ...project,
          headers: known?.etag ? { 'If-None-Match': known.etag } : {},
        }
      );
      const etag: unknown = headers.etag;
      return known && status === 304
        ? known
        : { ...data, etag: typeof etag === 'string' ? etag : null };
    },
    listen: (onEvent, signal) =>
      readEventStream(
        `${serverUrl}/projects/${project.id}/events`,
        credentials.deviceToken,
        onEvent,
        signal
      ),
    regenerateCode: () => call('POST /projects/:id/code', { ...project, data: {} }),
    deleteProject: () => call('DELETE /projects/:id', project),

    roster: () => call('GET /projects/:id/roster', project),
    importRoster: (data) => call('POST /roster/import', { data }),
    addMember: (data) => call('POST /members', { data }),
    renameMember: (id, data) => call('PUT /members/:id', { id, data }),
    deleteMember: (id) => call('DELETE /members/:id', { id }),
    claimName: (id, data) => call('POST /members/:id/claim', { id, data }),
    releaseName: (id) => call('POST /members/:id/release', { id, data: {} }),
    leave: (id) => call('DELETE /members/:id/claim', { id }),
    addCommission: (data) => call('POST /commissions', { data }),
    editCommission: (id, data) => call('PUT /commissions/:id', { id, data }),
    deleteCommission: (id) => call('DELETE /commissions/:id', { id }),
    changeSeats: (data) => call('PATCH /memberships', { data }),

    meeting: (id) => call('GET /meetings/:id', { id }),
    meetingsBetween: (params) => call('GET /projects/:id/meetings', { ...project, params }),
    checkConflicts: (data) => call('POST /meetings/conflicts', { data }),
    addMeeting: (data) => call('POST /meetings', { data }),
    editMeeting: (id, data) => call('PUT /meetings/:id', { id, data }),
    cancelMeeting: (id, version) => call('POST /meetings/:id/cancel', { id, data: { version } }),
    deleteMeeting: (id) => call('DELETE /meetings/:id', { id }),

    previewSeries: (data) => call('POST /series/preview', { data }),
    addSeries: (data) => call('POST /series', { data }),
    previewSeriesMove: (id, data) => call('POST /series/:id/preview', { id, data }),
    editSeries: (id, data) => call('PUT /series/:id', { id, data }),
    cancelSeries: (id, data) => call('POST /series/:id/cancel', { id, data }),

    addAbsence: (data) => call('POST /absences', { data }),
    editAbsence: (id, data) => call('PUT /absences/:id', { id, data }),
    deleteAbsence: (id) => call('DELETE /absences/:id', { id }),

    addPoll: (data) => call('POST /polls', { data }),
    editPoll: (id, data) => call('PUT /polls/:id', { id, data }),
    deletePoll: (id) => call('DELETE /polls/:id', { id }),
    vote: (id, optionIds) => call('POST /polls/:id/votes', { id, data: { optionIds } }),
    closePoll: (id) => call('POST /polls/:id/close', { id, data: {} }),

    notifications: () => call('GET /notifications'),
    device: () => call('GET /device'),
    setDevice: (data) => call('PUT /device', { data }),
    createFeed: () => call('POST /feed', { data: {} }),
    revokeFeed: () => call('DELETE /feed'),
  };
}

export function createHttpApi(serverUrl: string): Api {
  const transport = createTransport(serverUrl);
  const call = callerFor(transport, null);
  return {
    health: () => call('GET /health'),
    createProject: (data) => call('POST /projects', { data }),
    joinProject: (data) => call('POST /projects/join', { data }),
    project: (credentials) => projectApi(serverUrl, transport, credentials),
    observe: transport.observe,
  };
}
