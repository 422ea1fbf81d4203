import Realm from 'realm';
import type { Track } from '../../models/Track';
import { createTableSchema } from './recordTable';

export class TrackObject extends Realm.Object {
  static schema = createTableSchema<Track>('Track', {
    id: 'string',
    source: 'string',
    status: 'string',
    title: 'string',
    artist: 'string?',
    genre: 'string?',
    durationMs: 'int?',
    bpm: 'double?',
    key: 'string?',
    isVocal: 'bool?',
    gridOffsetMs: 'int',
    isGridConfident: 'bool',
    stemLevels: 'StemLevels?',
    marks: 'Mark[]',
    hasArt: 'bool',
    labelColor: 'string',
    pairId: 'string?',
    locked: 'bool',
    editedAt: 'string?',
    createdAt: 'string',
    catalogIndex: 'int',
    downloadState: 'string',
    syncState: 'string',
  });
}
