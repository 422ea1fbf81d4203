/**
 * Selects the CommonJS builds of the SDK's dependencies, which need no transformation.
 * @jest-environment node
 */
import * as Sentry from '@sentry/react-native';
import { ApiError } from '../../api/ApiError';
import { createCrashReporter } from './createCrashReporter';

const UPLOAD_URL = 'https://api.example.com/tracks?fileName=Confidential.mp3';
const mockEnvelopes = [];

// The real SDK, with a transport that keeps what it would send.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async envelope => mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return { ...sdk, init: options => sdk.init({ ...options, transport }) };
});

async function readSentEvents() {
  await Sentry.flush();
  return mockEnvelopes.splice(0).map(([, [[, event]]]) => event);
}

async function readSentText() {
  const events = await readSentEvents();
  expect(events).toHaveLength(1);
  return JSON.stringify(events);
}

// In development the SDK would ask Metro to symbolicate each event.
beforeAll(() => jest.replaceProperty(global, '__DEV__', false));

it('does not start the SDK without a DSN', () => {
  createCrashReporter(undefined).reportError(new Error(), 'createJob');

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let reporter;

  beforeAll(() => {
    reporter = createCrashReporter('http://key@127.0.0.1/1');
  });

  it('reports the operation, the message and the stack of a failed request', async () => {
    reporter.reportError(new ApiError('internal_error', 500), 'createJob');

    const [{ tags, exception }] = await readSentEvents();
    expect(tags.operation).toBe('createJob');
    expect(exception.values[0].value).toContain('internal_error');
    expect(exception.values[0].stacktrace.frames).not.toHaveLength(0);
  });

  it.each([
    ['a file name in a message', new Error('Cannot open Confidential mix.mp3')],
    ['a URL in a type error', new TypeError(`Invalid URL: ${UPLOAD_URL}`)],
    [
      'an e-mail in a type error',
      new TypeError('confidential@example.com is not a function'),
    ],
    [
      'a description in a cause',
      new Error('Failed', { cause: new Error('A confidential love song') }),
    ],
    [
      'a token in a property',
      Object.assign(new Error(), {
        headers: { Authorization: 'Bearer confidential' },
      }),
    ],
    ['file contents in a thrown object', { body: 'confidential' }],
    ['a thrown string', 'confidential'],
  ])('removes %s', async (_, error) => {
    reporter.reportError(error, 'uploadTrack');

    expect(await readSentText()).not.toMatch(/confidential/i);
  });

  it('keeps no request breadcrumb for a native crash to send', () => {
    Sentry.addBreadcrumb({ type: 'http', data: { url: UPLOAD_URL } });

    expect(Sentry.getIsolationScope().getLastBreadcrumb()).toBeUndefined();
  });
});
