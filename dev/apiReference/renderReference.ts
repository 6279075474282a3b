import { type CountLimit, ERROR_STATUS, type ErrorCode, LIMITS } from '@quorate/core';
import { format } from 'prettier';
import type { AnySchema } from 'yup';

import { ERROR_MESSAGES, LIMIT_UNITS } from '../../server/src/errors';
import type { Access } from '../../server/src/features/devices/access';
import * as answers from '../../server/src/http/answers';
import type { RouteEntry } from '../../server/src/http/routeTable';
import { formatFields, formatSchema } from './formatSchema';

export const REFERENCE_PATH = 'docs/api.md';

const TYPE_NAMES = new Map<AnySchema, string>([
  [answers.snapshot, 'Snapshot'],
  [answers.member, 'Member'],
  [answers.commission, 'Commission'],
  [answers.meeting, 'Meeting'],
  [answers.conflict, 'Conflict'],
  [answers.absence, 'Absence'],
  [answers.poll, 'Poll'],
  [answers.notice, 'Notification'],
]);

const ACCESS_NOTES: Record<Access, string> = {
  anyone: 'Needs no token.',
  token: 'Accepts a token that holds no name.',
  member: '',
};

const ERROR_DETAILS: Partial<Record<ErrorCode, string>> = {
  invalid: '`fields`: a reason for each bad field',
  unknown_token: '`reason`: `left`, `member_deleted` or `code_regenerated`',
  name_required: '`reason`: `name_taken`',
  conflicts_changed: '`conflicts` and `fingerprint`; for a series, `occurrences`',
  stale_version: '`meeting`, as stored',
  limit_reached: '`limit`: a name from the next table',
  too_many_attempts: '`retryAfter` in seconds, as in `Retry-After`',
  unavailable: '`retryAfter`, if the server has too many pending requests',
};

const INTRODUCTION = `
# API

\`npm run docs:api\` generates this page from the server's schemas. A running server also serves
\`/openapi.json\`.

## Conventions

- Requests and responses are JSON, at the server's root.
- Creating or joining a project returns a \`deviceToken\`. Send it as \`Authorization: Bearer TOKEN\`.
  Unless a route says otherwise, the token must hold a member's name.
- The client generates the \`id\` of what it creates. A create returns 201, or 200 with the stored row
  when the \`id\` is repeated, so it is safe to retry. An id of another project returns 404.
- A save of a meeting sends, as \`acknowledged\`, the \`fingerprint\` of the conflicts that the user
  saw. Omitting it means no conflict. If the conflicts differ, the error is \`conflicts_changed\`.
- \`instant\` is ISO 8601 with an offset in requests, and UTC in responses. \`date\` is \`YYYY-MM-DD\`,
  \`timeZone\` is an IANA name, and \`string(N)\` has at most N code points.
`;

const FIELD_LIMITS = `
A field outside its range returns \`invalid\`. Dates are in the years ${LIMITS.years.min} to ${LIMITS.years.max}. A meeting lasts
from ${LIMITS.meetingMinutes.min} minutes to ${LIMITS.meetingMinutes.max / 60} hours, and an absence at most ${LIMITS.absenceDays} days. A poll has ${LIMITS.pollOptions.min} to ${LIMITS.pollOptions.max} options. The
\`add\` and \`remove\` lists of seats hold at most ${LIMITS.seatChanges} items each.

A project keeps its ${LIMITS.namelessTokens.perProject} most recent tokens that hold no name, ended ones included, each until it
has been unused for ${LIMITS.namelessTokens.retentionDays} days. A deleted token returns \`unknown_token\` with no \`reason\`.
`;

function renderTable(header: string[], rows: (string | number)[][]): string {
  const separator = header.map(() => '---');
  return [header, separator, ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function renderResponses({ response, produces }: RouteEntry): string[] {
  return Object.entries(response).map(([status, schema]) => {
    if (status === '204' || status === '304') return `- ${status}: no body`;
    return `- ${status}: \`${produces?.[0] ?? formatSchema(schema, TYPE_NAMES)}\``;
  });
}

function renderRoute(route: RouteEntry): string {
  const lines = [
    `### ${route.method} ${route.url}`,
    `${route.summary}. ${ACCESS_NOTES[route.access]}`,
  ];
  if (route.querystring) lines.push(`- Query: \`${formatSchema(route.querystring, TYPE_NAMES)}\``);
  if (route.body) lines.push(`- Body: \`${formatSchema(route.body, TYPE_NAMES)}\``);
  return [...lines, ...renderResponses(route)].join('\n');
}

function renderTypes(): string {
  return [...TYPE_NAMES]
    .map(([schema, name]) => `- **${name}**: \`${formatFields(schema, TYPE_NAMES)}\``)
    .join('\n');
}

function renderErrors(): string {
  const codes = Object.keys(ERROR_STATUS) as ErrorCode[];
  return renderTable(
    ['Status', '`code`', 'Default `message`', 'Other fields'],
    codes.map((code) => [
      ERROR_STATUS[code],
      `\`${code}\``,
      ERROR_MESSAGES[code],
      ERROR_DETAILS[code] ?? '',
    ])
  );
}

function renderCountLimits(): string {
  const limits = Object.keys(LIMIT_UNITS) as CountLimit[];
  return renderTable(
    ['`limit`', 'Maximum'],
    limits.map((limit) => [`\`${limit}\``, `${LIMITS[limit]} ${LIMIT_UNITS[limit]}`])
  );
}

export function renderReference(routes: RouteEntry[]): Promise<string> {
  const sections = [
    INTRODUCTION,
    '## Routes',
    ...routes.map(renderRoute),
    '## Types',
    renderTypes(),
    '## Errors',
    'Every error has the body `{ error: { code, message, … } }`.',
    renderErrors(),
    '## Limits',
    renderCountLimits(),
    FIELD_LIMITS,
  ];
  return format(sections.join('\n\n'), { parser: 'markdown' });
}
