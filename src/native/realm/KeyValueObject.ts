import Realm from 'realm';

export interface KeyValueEntry {
  key: string;
  value: string;
}

export class KeyValueObject extends Realm.Object {
  static schema: Realm.ObjectSchema = {
    name: 'KeyValue',
    primaryKey: 'key',
    properties: { key: 'string', value: 'string' },
  };
}
