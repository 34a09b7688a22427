/** Descriptions of record changes, to pass to `records.write`. */
import type { EditAction } from '@/services/database/syncTables'
import type {
  AnyFields,
  CollectionName,
  RecordOf,
  WritableCollectionName,
  WritableFieldsOf,
} from '@/types/records'

export type Change = {
  action: EditAction
  collection: CollectionName
  recordId: string
  fields: AnyFields
  /** Values for the row of a created or undeleted record, until the server's record arrives. */
  initialFields?: AnyFields
  /** A local change shows on this device until the next sync, and is never sent. */
  isLocal?: boolean
}

/** `initialFields` predicts fields that the server derives, such as a contact's `nextDueAt`. */
export function createRecord<Name extends WritableCollectionName>(
  collection: Name,
  recordId: string,
  fields: Partial<WritableFieldsOf<Name>>,
  initialFields: Partial<RecordOf<Name>> = {},
): Change {
  return { action: 'create', collection, recordId, fields, initialFields }
}

export function updateRecord<Name extends WritableCollectionName>(
  collection: Name,
  recordId: string,
  fields: Partial<WritableFieldsOf<Name>>,
): Change {
  return { action: 'update', collection, recordId, fields }
}

/** Also removes the record's children from this device, as the server will. */
export function deleteRecord(collection: WritableCollectionName, recordId: string): Change {
  return { action: 'delete', collection, recordId, fields: {} }
}

/** Predicts what the server will derive from the other changes of the same write. */
export function updateRecordLocally<Name extends CollectionName>(
  collection: Name,
  recordId: string,
  fields: Partial<RecordOf<Name>>,
): Change {
  return { action: 'update', collection, recordId, fields, isLocal: true }
}

/** Shows a record that the server creates through another route, until a pull delivers it. */
export function createRecordLocally<Name extends CollectionName>(
  collection: Name,
  recordId: string,
  initialFields: Partial<RecordOf<Name>>,
): Change {
  return { action: 'create', collection, recordId, fields: {}, initialFields, isLocal: true }
}
