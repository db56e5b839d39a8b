import {v4 as uuid} from 'uuid';

export const newRecord = <Fields extends object>(fields: Fields) => ({
  id: uuid(),
  ...fields,
  createdAt: new Date().toISOString(),
});

export const touched = <Fields extends object>(record: Fields) => ({
  ...record,
  updatedAt: new Date().toISOString(),
});

/** A form's values, laid over the record being edited or made into a new one. */
export const editedOrNew = <Fields extends object>(
  existing: {id: string; createdAt: string} | undefined,
  fields: Fields,
) => (existing ? {...existing, ...fields} : newRecord(fields));

export function upsert<Item extends {id: string}>(items: Item[], item: Item) {
  const index = items.findIndex(({id}) => id === item.id);
  items[index < 0 ? items.length : index] = item;
}
