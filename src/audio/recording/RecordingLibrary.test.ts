import { expect, it, vi } from 'vitest';
import { createTestRecorder } from '../../../dev/native-audio-host/createTestRecorder';

async function createOneRecording() {
  const setup = createTestRecorder();
  await setup.recordFrames(1920);
  return { ...setup, recordingId: setup.getRecordings()[0].id };
}

async function listTitles({ library }) {
  await library.refresh();
  return library.store.getState().recordings.map(recording => recording.title);
}

it('lists finished recordings, newest first', async () => {
  const { host, recorder, recordFrames } = await createOneRecording();
  await recordFrames(1920);
  recorder.start();
  await host.advance(60_000);
  expect(await listTitles(recorder)).toEqual(['Mix 2', 'Mix 1']);
});

it('hides recordings from other accounts', async () => {
  const { openRecorder } = await createOneRecording();
  expect(await listTitles(openRecorder('accounts/2'))).toEqual([]);
});

it('keeps a trimmed title across a restart', async () => {
  const { library, recordingId, openRecorder } = await createOneRecording();
  library.renameRecording(recordingId, '  Été 50% #2 (микс)\n');
  expect(await listTitles(openRecorder())).toEqual(['Été 50% #2 (микс)']);
});

it.each([' ', 'x'.repeat(61)])('refuses the title "%s"', async title => {
  const { library, recordingId } = await createOneRecording();
  expect(() => library.renameRecording(recordingId, title)).toThrow(
    'title must have 1 to 60 characters',
  );
});

it('never uses a title as a path', async () => {
  const { library, recordingId, getRecordings } = await createOneRecording();
  library.renameRecording(recordingId, '../AC/DC: live');
  expect(library.getSharedFile(getRecordings()[0])).toEqual({
    uri: `file:///documents/accounts/1/recordings/${recordingId}.wav`,
    fileName: '_._AC_DC_ live.wav',
    mimeType: 'audio/wav',
  });
});

it('deletes the file with the entry', async () => {
  const { library, recordingId, fileStore, getRecordings } =
    await createOneRecording();
  await library.deleteRecording(recordingId);
  expect(getRecordings()).toEqual([]);
  expect(fileStore.files.size).toBe(0);
});

it('reports a directory that cannot be read', async () => {
  const { library, fileStore } = createTestRecorder();
  vi.spyOn(fileStore, 'listFiles').mockRejectedValue(new Error('EIO'));
  await library.refresh();
  expect(library.store.getState().status).toBe('failed');
});
