import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { FakeLibraryStore } from '../../../dev/fakes/FakeLibraryStore';
import {
  createJob,
  createTrack,
  GENERATION_PARAMS,
} from '../../../dev/testing/library/fixtures';

const REALM_BINARY_PATH = path.join(
  __dirname,
  '../../../node_modules/realm/prebuilds/node/realm.node',
);

// The React Native preset resolves the package to its phone build.
jest.mock('realm', () =>
  jest.requireActual('../../../node_modules/realm/dist/platform/node'),
);

function openFakeStores() {
  return {
    libraryStore: new FakeLibraryStore(),
    keyValueStore: new FakeKeyValueStore(),
  };
}

function openRealmStores() {
  const { Realm } = require('realm');
  const {
    createRealmStores,
    REALM_CONFIGURATION,
  } = require('../../native/realm/realmStores');
  const realm = new Realm({
    ...REALM_CONFIGURATION,
    inMemory: true,
    path: path.join(tmpdir(), `splitwax-${process.pid}.realm`),
  });
  return { ...createRealmStores(realm), realm };
}

function defineContractTests(openStores) {
  const marks = [
    { id: 'drop', name: 'Été 🎧', positionMs: 64_000, order: 0 },
    { id: 'intro', name: 'intro', positionMs: 0, order: 1 },
  ];
  let stores;
  let tracks;

  beforeEach(() => {
    stores = openStores();
    tracks = stores.libraryStore.tracks;
  });
  afterEach(() => stores.realm?.close());

  it.each([
    ['an analysed track', { bpm: 123.456, gridOffsetMs: -20, marks }],
    [
      'an unanalysed track',
      { bpm: null, key: null, isVocal: null, stemLevels: null },
    ],
  ])('returns every field of %s', (_, fields) => {
    tracks.saveRecords('user', [createTrack(fields)]);

    expect(tracks.getRecords('user')).toEqual([createTrack(fields)]);
  });

  it('returns every field of a job', () => {
    const job = createJob({
      trackId: null,
      progress: 0.25,
      params: GENERATION_PARAMS,
    });

    stores.libraryStore.jobs.saveRecords('user', [job]);

    expect(stores.libraryStore.jobs.getRecords('user')).toEqual([job]);
  });

  it('replaces the record with the same id, including its nested values', () => {
    const replacement = createTrack({ marks: [marks[1]], stemLevels: null });
    tracks.saveRecords('user', [createTrack({ marks })]);

    tracks.saveRecords('user', [replacement]);

    expect(tracks.getRecords('user')).toEqual([replacement]);
  });

  it('returns records that a later write does not change', () => {
    tracks.saveRecords('user', [createTrack({ marks })]);
    const [record] = tracks.getRecords('user');

    tracks.removeRecords('user', ['song']);

    expect(record.marks).toEqual(marks);
  });

  it('keeps the same id apart in two accounts', () => {
    tracks.saveRecords('user', [createTrack({ title: 'First' })]);
    tracks.saveRecords('user-2', [createTrack({ title: 'Second' })]);

    tracks.removeRecords('user', ['song', 'unknown']);

    expect(tracks.getRecords('user')).toEqual([]);
    expect(tracks.getRecords('user-2')).toMatchObject([{ title: 'Second' }]);
  });

  it('overwrites, lists and removes key-value entries', () => {
    const { keyValueStore } = stores;
    keyValueStore.setItem('theme', 'dark');
    keyValueStore.setItem('theme', 'light');
    keyValueStore.setItem('hint', 'seen');

    keyValueStore.removeItem('hint');

    expect(keyValueStore.getKeys()).toEqual(['theme']);
    expect(keyValueStore.getItem('theme')).toBe('light');
    expect(keyValueStore.getItem('hint')).toBeNull();
  });
}

describe('the fake stores', () => defineContractTests(openFakeStores));

// Realm's install script downloads its Node binary separately, and succeeds without it.
const describeRealm = existsSync(REALM_BINARY_PATH) ? describe : describe.skip;
describeRealm('the Realm stores', () => defineContractTests(openRealmStores));
