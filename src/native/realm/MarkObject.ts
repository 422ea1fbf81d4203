import Realm from 'realm';

export class MarkObject extends Realm.Object {
  static schema: Realm.ObjectSchema = {
    name: 'Mark',
    embedded: true,
    properties: {
      id: 'string',
      name: 'string',
      positionMs: 'int',
      order: 'int',
    },
  };
}
