// Search scans one row per contact instead of one per note, which halves the cost of a keystroke.
const NOTE_TABLES = ['touches', 'voiceNotes', 'extractions', 'followUps']

function rebuildContactNotes(contactId: string): string {
  const selections = NOTE_TABLES.map(
    (table) =>
      `SELECT searchText FROM ${table} WHERE contactId = ${contactId} AND searchText IS NOT NULL`,
  )
  return `
  DELETE FROM contactNotes WHERE contactId = ${contactId};
  INSERT INTO contactNotes
  SELECT ${contactId}, group_concat(searchText, char(10)) FROM (${selections.join(' UNION ALL ')})
  HAVING count(*) > 0;`
}

// Sync changes a row with INSERT OR REPLACE, so the insert trigger covers updates too.
function createTriggers(table: string): string {
  return `
CREATE TRIGGER ${table}Inserted AFTER INSERT ON ${table}
BEGIN ${rebuildContactNotes('NEW.contactId')} END;
CREATE TRIGGER ${table}Deleted AFTER DELETE ON ${table} WHEN OLD.searchText IS NOT NULL
BEGIN ${rebuildContactNotes('OLD.contactId')} END`
}

export const createContactNotes = [
  'CREATE TABLE contactNotes (contactId TEXT PRIMARY KEY, searchText TEXT)',
  ...NOTE_TABLES.map(createTriggers),
].join(';')
