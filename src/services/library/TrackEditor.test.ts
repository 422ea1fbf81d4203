import {
  runPendingWork,
  TestPhone,
} from '../../../dev/testing/library/TestPhone';

const MARK = { id: 'mark', name: 'big drop', positionMs: 6400, order: 0 };

let phone;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new TestPhone();
  server = phone.server;
  await phone.addDownloadedTrack({ artUri: '/tracks/song/art' });
});

describe('an edit', () => {
  it('survives an offline restart and reaches a second phone after reconnecting', async () => {
    phone.networkMonitor.setOnline(false);
    phone.library.editor.saveEdits('song', { marks: [MARK] });
    phone.launchApp();

    phone.networkMonitor.setOnline(true);
    await runPendingWork();
    const secondPhone = new TestPhone(server);
    await secondPhone.refreshLibrary();

    expect(secondPhone.getTrack().marks).toEqual([MARK]);
  });

  it('updates a loaded deck at once', () => {
    phone.library.editor.saveEdits('song', { bpm: 140 });

    expect(phone.engine.updateTrack).toHaveBeenLastCalledWith(
      expect.objectContaining({ id: 'song', bpm: 140 }),
    );
  });

  it('is not undone by a track list that was requested before it', async () => {
    const delayedResponse = server.delayResponse(/GET \/tracks$/);
    const refresh = phone.library.refreshTracks();
    const deliverResponse = await delayedResponse;

    phone.library.editor.saveEdits('song', { title: 'Renamed' });
    await runPendingWork();
    deliverResponse();
    await refresh;

    expect(phone.getTrack().title).toBe('Renamed');
  });

  it('is sent when it is made while an earlier one is in flight', async () => {
    const delayedResponse = server.delayResponse(/PUT/);
    phone.library.editor.saveEdits('song', { title: 'First' });
    const deliverResponse = await delayedResponse;

    phone.library.editor.saveEdits('song', { title: 'Second' });
    deliverResponse();
    await runPendingWork();

    expect(server.tracks.get('song').title).toBe('Second');
  });

  it('is replaced by a later edit from another phone', async () => {
    phone.networkMonitor.setOnline(false);
    phone.library.editor.saveEdits('song', { title: 'Earlier' });
    const editedAt = new Date(Date.now() + 1000).toISOString();
    Object.assign(server.tracks.get('song'), { title: 'Later', editedAt });

    phone.networkMonitor.setOnline(true);
    await runPendingWork();

    expect(phone.getTrack()).toMatchObject({
      title: 'Later',
      syncState: 'synced',
    });
  });

  it('replaces its predecessor when the clock has moved back', async () => {
    phone.library.editor.saveEdits('song', { title: 'First' });
    await runPendingWork();

    jest.setSystemTime(Date.now() - 3_600_000);
    phone.library.editor.saveEdits('song', { title: 'Second' });
    await runPendingWork();

    expect(server.tracks.get('song').title).toBe('Second');
  });

  it('is refused when the server could never accept it', () => {
    expect(() => phone.library.editor.saveEdits('song', { bpm: 0 })).toThrow(
      /bpm/,
    );
    expect(phone.getTrack().bpm).toBe(120);
  });
});

describe('addMark', () => {
  it('appends a mark with an unused name at a whole millisecond', () => {
    phone.library.editor.saveEdits('song', {
      marks: [{ ...MARK, name: 'Mark 2', order: 4 }],
    });

    phone.library.editor.addMark('song', 1234.6);

    expect(phone.getTrack().marks[1]).toMatchObject({
      name: 'Mark 3',
      positionMs: 1235,
      order: 5,
    });
  });

  it('stops at eight marks', () => {
    for (let index = 0; index < 9; index++)
      phone.library.editor.addMark('song', index);

    expect(phone.getTrack().marks).toHaveLength(8);
  });
});

describe('a deletion', () => {
  it('unloads the track while its files still exist', async () => {
    const fileCounts = [];
    phone.engine.unloadTrack.mockImplementationOnce(() =>
      fileCounts.push(phone.getFilePaths().length),
    );

    await phone.library.editor.deleteTrack('song');

    // Ten segments, the peaks, the manifest and the art.
    expect(fileCounts).toEqual([13]);
    expect(phone.getFilePaths()).toEqual([]);
  });

  it('reaches the server after an offline restart', async () => {
    phone.networkMonitor.setOnline(false);
    await phone.library.editor.deleteTrack('song');
    phone.launchApp();

    phone.networkMonitor.setOnline(true);
    await phone.refreshLibrary();

    expect(server.tracks.size).toBe(0);
    expect(phone.getTrack()).toBeUndefined();
  });

  it('is not undone by a track list that was requested before it', async () => {
    const delayedResponse = server.delayResponse(/GET \/tracks$/);
    const refresh = phone.library.refreshTracks();
    const deliverResponse = await delayedResponse;

    await phone.library.editor.deleteTrack('song');
    await runPendingWork();
    deliverResponse();
    await refresh;

    expect(phone.getTrack()).toBeUndefined();
  });

  it('on another phone removes the record and the files', async () => {
    server.tracks.clear();

    await phone.refreshLibrary();

    expect([phone.getTrack(), phone.getFilePaths()]).toEqual([undefined, []]);
  });
});
