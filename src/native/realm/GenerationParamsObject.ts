import Realm from 'realm';

export class GenerationParamsObject extends Realm.Object {
  static schema: Realm.ObjectSchema = {
    name: 'GenerationParams',
    embedded: true,
    properties: {
      bpm: 'int',
      key: 'string',
      lengthSec: 'int',
      isVocal: 'bool',
    },
  };
}
