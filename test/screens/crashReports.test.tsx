import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import * as Sentry from '@sentry/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createCrashReporter } from '@/services/crashes/crashReporter';
import { phoneVault } from '@/services/vault';

import { launch, seedCouncil, server } from './support/phone';

/** Each request that the receiver got, whole: address, headers and body. */
let requests = [];
const events = () => requests.map(({ body }) => JSON.parse(body.split('\n')[2]));

const receiver = createServer(async (request, response) => {
  const body = await text(request);
  requests.push({ url: request.url, headers: request.headers, body });
  response.end('{}');
});

async function reportingTo(port: number) {
  const previous = Sentry.getClient();
  const crashes = createCrashReporter(`http://key@127.0.0.1:${port}/1`);
  await waitFor(() => expect(Sentry.getClient()).not.toBe(previous));
  return crashes;
}

const systemHandler = jest.fn();

beforeAll(async () => {
  ErrorUtils.setGlobalHandler(systemHandler);
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => {
  receiver.closeAllConnections();
  receiver.close();
});
afterEach(async () => {
  await Sentry.close();
  requests = [];
});

test('without a DSN, Sentry is never started', async () => {
  const previous = Sentry.getClient();
  const crashes = createCrashReporter(undefined);
  crashes.reportCrash(new Error());
  await launch({ crashes });
  await screen.findByRole('button', { name: 'Join with a code' });
  expect(Sentry.getClient()).toBe(previous);
});

test('an unhandled error arrives with its position in the bundle, and nothing personal', async () => {
  await reportingTo(receiver.address().port);
  Sentry.addBreadcrumb({ message: 'Marc', data: { url: 'https://town.example/join/K7MP4XRD' } });
  const error = new TypeError('Marc has no "Budget review" with Bearer s3cr3t');
  error.stack = [
    `TypeError: ${error.message}`,
    '    at Marc (address at /data/Marc/main.jsbundle:1:4242)',
    '    at https://town.example/join/K7MP4XRD:7:9',
  ].join('\n');
  error.cause = new Error('Budget review');

  ErrorUtils.reportFatalError(error);

  await waitFor(() => expect(events()).toHaveLength(1));
  const [{ type, stacktrace }] = events()[0].exception.values;
  expect(type).toBe('TypeError');
  const bundleName = Platform.select({ ios: 'main.jsbundle', android: 'index.android.bundle' });
  expect(stacktrace.frames.at(-1)).toMatchObject({ filename: `app:///${bundleName}`, colno: 4242 });
  expect(JSON.stringify(requests)).not.toMatch(/Marc|Budget|K7MP4XRD|s3cr3t|town\.example/);
  expect(systemHandler).toHaveBeenCalledWith(error, true);
  expect(Sentry.getClient().getOptions().enableNative).toBe(false);
});

test('whatever is thrown, none of its text arrives', async () => {
  const crashes = await reportingTo(receiver.address().port);
  const thrown = [
    'Marc',
    { Marc: 'Budget review' },
    Object.assign(new Error(), { name: 'MarcError', code: 'K7MP4XRD' }),
    new Error('Notes:\n    at Marc (Budget review:18:30)'),
    new Error('Minified React error #31; visit https://react.dev/errors/31?args[]=Marc'),
  ];

  thrown.forEach(crashes.reportCrash);

  await waitFor(() => expect(events()).toHaveLength(thrown.length));
  expect(JSON.stringify(requests)).not.toMatch(/Marc|Budget|K7MP4XRD/);
  expect(JSON.stringify(requests)).toContain('Minified React error #31');
});

test('a failed call arrives once, as its route and its code alone', async () => {
  const crashes = await reportingTo(receiver.address().port);
  const council = await seedCouncil(server.url, { members: ['Marc'] });
  const marc = await council.join('Marc');
  await launch({ as: marc, crashes });
  await screen.findByRole('tab', { name: 'Agenda' });

  await council.creator.call('DELETE', `/projects/${council.projectId}`);
  await screen.findByText(/This project was deleted/);
  await waitFor(() => expect(events()).not.toHaveLength(0));
  const [{ message, tags }] = events();
  crashes.reportFailedCall(tags.route, tags.failure);
  crashes.reportFailedCall('GET /health', 'unavailable');

  await waitFor(() => expect(events().at(-1).message).toBe('GET /health failed: unavailable'));
  expect(message).toMatch(
    /^GET \/(projects\/:id\/snapshot|notifications) failed: project_deleted$/
  );
  expect(events().filter((event) => event.message === message)).toHaveLength(1);
  for (const secret of ['Marc', 'Town Council', council.code, council.projectId, marc.token])
    expect(JSON.stringify(requests)).not.toContain(secret);
});

test('a crash is reported, and its screen starts the app again', async () => {
  const crashes = await reportingTo(receiver.address().port);
  const reactsLog = jest.spyOn(console, 'error').mockImplementation();
  const read = jest.fn(phoneVault.read).mockRejectedValueOnce(new RangeError());
  await launch({ crashes, vault: { ...phoneVault, read } });

  await screen.findByText('Something went wrong');
  reactsLog.mockRestore();
  await waitFor(() => expect(events()[0].exception.values[0].type).toBe('RangeError'));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await screen.findByRole('button', { name: 'Join with a code' });
});

test('a receiver that cannot be reached disturbs nothing', async () => {
  const broken = createServer().on('connection', (socket) => socket.destroy());
  await once(broken.listen(0, '127.0.0.1'), 'listening');
  const crashes = await reportingTo(broken.address().port);
  await launch({ crashes });
  await screen.findByRole('button', { name: 'Join with a code' });
  const logs = ['error', 'warn', 'log'].map((level) => jest.spyOn(console, level));
  systemHandler.mockClear();

  const tried = once(broken, 'connection');
  crashes.reportCrash(new Error());
  await tried;
  await Sentry.flush();
  broken.close();

  for (const witness of [...logs, systemHandler]) expect(witness).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Join with a code' })).toBeOnTheScreen();
});
