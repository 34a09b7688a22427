import { buildContact, buildTouch } from '@test/builders'
import { createTestDevice, getAccount, startSession } from '@test/createTestDevice'

import { DEFAULT_CRITERIA, listContactIds } from '@/services/contacts/listContacts'
import { getDatabaseName } from '@/services/session/openAccount'

const OUTDATED_COLUMNS = `
  UPDATE contacts SET sortName = 'sean o''brien', searchText = 'sean o''brien', locationKeys = NULL;
  UPDATE touches SET searchText = 'lunch at d''angelo';
  UPDATE contactNotes SET searchText = 'lunch at d''angelo';
  DELETE FROM keyValues WHERE key = 'search.columnsVersion'`

it.each([{ searchText: 'obrien' }, { searchText: 'dangelo' }, { locationKeys: ['boston'] }])(
  'finds %j offline in rows that an earlier version stored',
  async (criteria) => {
    const { account, platform } = await createTestDevice({
      isOffline: true,
      records: {
        contacts: [buildContact({ id: 'contact-1', name: "Sean O'Brien", location: 'Boston' })],
        touches: [buildTouch({ note: "Lunch at D'Angelo" })],
      },
    })
    await account.close()
    platform.databases.get(getDatabaseName(account.userId))?.exec(OUTDATED_COLUMNS)

    const { database } = getAccount(await startSession(platform))

    expect(await listContactIds(database, { ...DEFAULT_CRITERIA, ...criteria })).toEqual([
      'contact-1',
    ])
  },
)
