/** The parts of a Sentry event that are read here. The app's and the server's libraries both fit it. */
interface CrashEvent {
  exception?: { values?: { type?: string; value?: string; stacktrace?: { frames?: object[] } }[] };
  contexts?: Record<string, unknown>;
  tags?: Record<string, unknown>;
}

const KEPT = [
  'event_id',
  'type',
  'timestamp',
  'start_timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const KEPT_OF_FRAME = ['filename', 'function', 'lineno', 'colno', 'in_app'];

const pick = (record: object | undefined, keys: string[]) =>
  Object.fromEntries(Object.entries(record ?? {}).filter(([key]) => keys.includes(key)));

/**
 * Keeps where a crash happened and for which company, by a list of what may leave.
 * An error's message is not on it: any message can quote a name or an address.
 */
export function withoutPersonalData<Event extends CrashEvent>(event: Event): Event {
  const values = event.exception?.values?.map(({ type, stacktrace }) => ({
    type,
    stacktrace: stacktrace && { frames: stacktrace.frames?.map((frame) => pick(frame, KEPT_OF_FRAME)) },
  }));
  return {
    ...pick(event, values ? KEPT : [...KEPT, 'transaction']),
    exception: values && { values },
    contexts: pick(event.contexts, ['trace']),
    tags: pick(event.tags, ['companyId', 'operation', 'code']),
  } as Event;
}
