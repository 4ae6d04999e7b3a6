import * as Sentry from '@sentry/react-native';

import { createErrorReporter } from '../../frontend/services/platform/errorReporter';

const DSN = 'https://key@sentry.test/1';
const MARKERS = {
  code: 'MARKER-CODE-7Q2X',
  holderName: 'Markera Nameworth',
  pin: 'marker-pin-4821',
  token: 'marker.device.token',
};
const MARKER_TEXT = Object.values(MARKERS).join(' ');

// Sentry's own transport sends through this function.
const sendRequest = jest.fn(async () => ({ status: 200, headers: new Headers() }));
const enablePromiseRejectionTracker = jest.fn();
const defaultErrorHandler = jest.fn();

beforeAll(() => {
  globalThis.fetch = sendRequest;
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker };
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
});

beforeEach(() => sendRequest.mockClear());

/** Creates an error with the stack that Hermes gives it in a release build. */
function createHermesError(message, ErrorClass = Error) {
  const error = new ErrorClass(message);
  error.stack = `${error.name}: ${message}\n    at recordScan (address at index.android.bundle:1:52340)`;
  return error;
}

async function getSentBodies() {
  await Sentry.flush();
  return sendRequest.mock.calls.map(([, { body }]) => Buffer.from(body).toString());
}

async function getSentEvent() {
  const [envelope] = await getSentBodies();
  return JSON.parse(envelope.split('\n')[2]);
}

async function expectOneEventWithoutMarkers() {
  const bodies = await getSentBodies();
  expect(bodies).toHaveLength(1);
  expect(bodies[0]).not.toMatch(/marker|nameworth/i);
}

describe('without a DSN', () => {
  it('neither starts Sentry nor sends an error', () => {
    createErrorReporter(null, '1.0.0').reportError(new Error('Failure'));

    expect(Sentry.getClient()).toBeUndefined();
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('with a DSN', () => {
  let errorReporter;

  beforeEach(() => {
    errorReporter = createErrorReporter(DSN, '1.0.0');
  });

  it('keeps the native SDKs off and sends nothing at start-up', async () => {
    expect(Sentry.getClient().getOptions().enableNative).toBe(false);
    expect(await getSentBodies()).toEqual([]);
  });

  it('sends the release, and the type and location of an error', async () => {
    errorReporter.reportError(createHermesError('Failure', TypeError));

    expect(await getSentEvent()).toMatchObject({
      release: 'gateline@1.0.0',
      exception: {
        values: [
          { type: 'TypeError', stacktrace: { frames: [{ function: 'recordScan', lineno: 1 }] } },
        ],
      },
    });
  });

  it.each([
    ['the message', createHermesError(MARKER_TEXT)],
    ['the name', Object.assign(createHermesError('Failure'), { name: MARKERS.holderName })],
    ['a property', Object.assign(createHermesError('Failure'), MARKERS)],
    ['the cause', Object.assign(createHermesError('Failure'), { cause: new Error(MARKER_TEXT) })],
    [
      'message lines that resemble frames',
      createHermesError(
        `Invalid row\n at ${MARKERS.holderName} (https://shop.test/${MARKERS.code}:1:2)\n${MARKERS.token}@/${MARKERS.pin}.js:3:4`,
      ),
    ],
    ['a thrown string', MARKER_TEXT],
    ['a thrown object', { ...MARKERS, [MARKERS.code]: true, message: MARKER_TEXT }],
  ])('omits private values in %s', async (_location, error) => {
    errorReporter.reportError(error);

    await expectOneEventWithoutMarkers();
  });

  it('omits private values in the scope', async () => {
    Sentry.withScope((scope) => {
      scope.setUser({ username: MARKERS.holderName }).setTags(MARKERS).setExtras(MARKERS);
      scope.setContext('ticket', MARKERS).addBreadcrumb({ message: MARKER_TEXT });
      errorReporter.reportError(createHermesError('Failure'));
    });

    await expectOneEventWithoutMarkers();
  });

  it('sends an unhandled error without private values, then passes it on', async () => {
    const error = createHermesError(MARKER_TEXT);

    await ErrorUtils.getGlobalHandler()(error, true);

    await expectOneEventWithoutMarkers();
    expect(await getSentEvent()).toMatchObject({ level: 'fatal' });
    expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
  });

  it('sends an unhandled rejection without private values', async () => {
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, createHermesError(MARKER_TEXT));

    await expectOneEventWithoutMarkers();
  });

  it('drops an event when Sentry is unreachable', async () => {
    sendRequest.mockRejectedValueOnce(new TypeError('Network request failed'));
    errorReporter.reportError(createHermesError('First failure'));
    await Sentry.flush();
    sendRequest.mockClear();

    errorReporter.reportError(createHermesError('Second failure'));

    expect(await getSentBodies()).toHaveLength(1);
  });
});
