import Realm from 'realm';
import type { RecordTable } from '../../services/platform/LibraryStore';

/** Catalog tracks have the same id in every account, so the id alone is not unique. */
function getRowKey(userId: string, id: string): string {
  return `${userId}/${id}`;
}

/** Returns the schema of a table that has one column for each field of `Item`. */
export function createTableSchema<Item>(
  name: string,
  columns: Record<keyof Item, string>,
): Realm.ObjectSchema {
  return {
    name,
    primaryKey: 'rowKey',
    properties: {
      rowKey: 'string',
      userId: { type: 'string', indexed: true },
      ...columns,
    },
  };
}

function convertToRecord<Item>(row: Realm.Object): Item {
  const fields = row.toJSON();
  delete fields.rowKey;
  delete fields.userId;
  return fields as Item;
}

export function createRecordTable<Item extends { id: string }>(
  realm: Realm,
  { name }: Realm.ObjectSchema,
): RecordTable<Item> {
  return {
    getRecords: userId =>
      realm
        .objects(name)
        .filtered('userId == $0', userId)
        .map(row => convertToRecord<Item>(row)),

    saveRecords(userId, records) {
      realm.write(() => {
        for (const record of records) {
          const rowKey = getRowKey(userId, record.id);
          const row: Record<string, unknown> = { ...record, userId, rowKey };
          realm.create(name, row, Realm.UpdateMode.All);
        }
      });
    },

    removeRecords(userId, ids) {
      realm.write(() => {
        for (const id of ids) {
          const row = realm.objectForPrimaryKey(name, getRowKey(userId, id));
          if (row) realm.delete(row);
        }
      });
    },
  };
}
