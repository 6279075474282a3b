import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE = /^(Api|Aggregate|Range|Reference|Syntax|Type|URI|QuotaExceeded|Security)Error$/;
/** The app's own scripts. Any other address may be a page's, and a join link holds the code. */
const SCRIPT = /(?:^|\/)(\w[\w-]*-[0-9a-f]{32}\.js|index\.android\.bundle|main\.jsbundle)$/;
/** A message can quote any value, so only React's numbered ones are kept, without their details. */
const NUMBERED_MESSAGE = /^Minified React error #\d+/;

/** A position is enough with a source map; a function can take its name from data. */
function positionOf({ filename = '', lineno, colno }: StackFrame): StackFrame[] {
  const script = SCRIPT.exec(filename)?.[1];
  return script ? [{ filename: `app:///${script}`, lineno, colno, in_app: true }] : [];
}

function anonymiseException({
  type = '',
  value = '',
  stacktrace,
  mechanism,
}: Exception): Exception {
  const frames = stacktrace?.frames?.flatMap(positionOf) ?? [];
  return {
    type: ERROR_TYPE.test(type) ? type : 'Error',
    value: NUMBERED_MESSAGE.exec(value)?.[0],
    stacktrace: frames.length > 0 ? { frames } : undefined,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Builds a report anew from the few fields that cannot hold a name, title, code or token. */
export function anonymise(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, release, environment, sdk, exception, tags = {} } = event;
  const { system, route, failure } = tags;
  return {
    type: undefined,
    platform: 'javascript',
    event_id,
    timestamp,
    level,
    release,
    environment,
    sdk,
    tags: { system, route, failure },
    message: route ? `${String(route)} failed: ${String(failure)}` : undefined,
    exception: exception && { values: exception.values?.map(anonymiseException) },
  };
}
