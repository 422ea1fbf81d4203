import Realm from 'realm';
import { mapStems } from '../../models/stems';

export class StemLevelsObject extends Realm.Object {
  static schema: Realm.ObjectSchema = {
    name: 'StemLevels',
    embedded: true,
    properties: mapStems(() => 'double'),
  };
}
