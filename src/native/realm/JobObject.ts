import Realm from 'realm';
import type { Job } from '../../models/Job';
import { createTableSchema } from './recordTable';

export class JobObject extends Realm.Object {
  static schema = createTableSchema<Job>('Job', {
    id: 'string',
    type: 'string',
    trackId: 'string?',
    status: 'string',
    stage: 'string?',
    progress: 'double',
    creditCost: 'int',
    error: 'string?',
    prompt: 'string?',
    params: 'GenerationParams?',
    createdAt: 'string',
    isLocal: 'bool',
    fileName: 'string?',
  });
}
