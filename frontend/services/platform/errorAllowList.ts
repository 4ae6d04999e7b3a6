import type { ErrorEvent, Event, Exception } from '@sentry/react-native';
import pick from 'lodash/pick';

const BUNDLE_FILENAME_PATTERN = /(^|[/ ])(index\.android\.bundle|main\.jsbundle)$/;
const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'environment',
  'sdk',
  'debug_meta',
] as const;
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'] as const;

/**
 * Removes the frames that are not in the app's bundle. A stack begins with the error's message,
 * and Sentry parses a line of it that resembles a URL or a path as a frame.
 */
export function removeNonBundleFrames(event: Event): Event {
  for (const { stacktrace } of event.exception?.values ?? []) {
    if (stacktrace === undefined) continue;
    stacktrace.frames = stacktrace.frames?.filter(({ filename = '' }) =>
      BUNDLE_FILENAME_PATTERN.test(filename),
    );
  }
  return event;
}

/** Omits `value`, the error's message: a parser or database error can quote its input there. */
function pickExceptionFields({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && pick(mechanism, 'type', 'handled'),
    stacktrace: { frames: stacktrace?.frames?.map((frame) => pick(frame, FRAME_FIELDS)) },
  };
}

/** Copies the fields that cannot hold a ticket code, holder name, PIN or token. */
export function pickAllowedFields(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, EVENT_FIELDS),
    type: undefined,
    exception: { values: event.exception?.values?.map(pickExceptionFields) },
  };
}
