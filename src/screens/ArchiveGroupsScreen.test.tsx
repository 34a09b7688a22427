import { buildContact, TEST_TIME } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'
import { screen, waitFor } from '@testing-library/react-native'

import type { Contact } from '@/types/contacts'

import { ArchiveGroupsScreen } from './ArchiveGroupsScreen'

async function renderGroups(...contactFields: Partial<Contact>[]) {
  const contacts = contactFields.map((fields, index) =>
    buildContact({ id: `contact-${index}`, tier: 'other', isCadenceDeferred: true, ...fields }),
  )
  const { server } = await renderScreen(ArchiveGroupsScreen, { records: { contacts } })
  return () =>
    server
      .getRecords('contacts')
      .filter(({ isArchived }) => isArchived)
      .map(({ name }) => name)
}

it('archives the ticked contacts', async () => {
  const listArchivedNames = await renderGroups(
    { name: 'Pizza Place' },
    { name: 'Halden Dental' },
    { name: 'Voicemail' },
    { name: 'Maya Chen' },
  )
  await pressByRole('checkbox', 'Halden Dental')
  await pressButton('Untick all: Service numbers')

  await pressButton('Archive 1 contact')

  await waitFor(() => expect(listArchivedNames()).toEqual(['Pizza Place']))
})

it('offers no business that the user has a relationship with', async () => {
  await renderGroups(
    { name: 'Tiered Cafe', tier: 'warm', isCadenceDeferred: false },
    { name: 'Touched Cafe', isCadenceDeferred: false, lastTouchAt: TEST_TIME },
    { name: 'Mailed Cafe', sentMailCount: 3 },
    { name: 'Met Cafe', meetingCount: 1 },
    { name: 'Lead Cafe', sources: ['crm_csv'] },
  )

  expect(await screen.findByText('Nothing to archive')).toBeOnTheScreen()
})
