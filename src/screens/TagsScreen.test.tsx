import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { buildContact, buildContactTag, buildTag } from '@test/builders'
import { pressButton } from '@test/pressButton'
import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'

import { contactTags } from '@/services/database/tables'

import { TagsScreen } from './TagsScreen'

const records = {
  contacts: [buildContact({ id: 'contact-1' })],
  tags: [buildTag({ id: 'tag-1', name: 'Client' })],
  contactTags: [buildContactTag()],
}

async function saveTagName(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Tag name'), name)
  await pressButton('Save tag')
}

it('creates the first tag from the empty state', async () => {
  await renderScreen(TagsScreen)
  await pressButton('Create a tag')
  await saveTagName('Referrer')
  expect(await screen.findByText('Referrer')).toBeOnTheScreen()
})

it("counts each tag's contacts", async () => {
  await renderScreen(TagsScreen, { records })
  expect(await screen.findByText('1 person')).toBeOnTheScreen()
})

it('refuses a name that is in use, in any case', async () => {
  await renderScreen(TagsScreen, { records })
  await screen.findByText('Client')
  await pressButton('New tag')
  await saveTagName('client')
  expect(await screen.findByText('You already have a tag with this name')).toBeOnTheScreen()
})

it('renames a tag', async () => {
  const { server } = await renderScreen(TagsScreen, { records })
  await pressButton(/^Client/)
  await saveTagName('Customer')
  await waitFor(() => expect(server.getRecords('tags')).toMatchObject([{ name: 'Customer' }]))
})

it('recolors a tag', async () => {
  const { server } = await renderScreen(TagsScreen, { records })
  await pressButton(/^Client/)
  await pressByRole('radio', 'Green')
  await pressButton('Save tag')
  await waitFor(() => expect(server.getRecords('tags')).toMatchObject([{ color: '#0A7355' }]))
})

it('removes a deleted tag from its contacts', async () => {
  const { account } = await renderScreen(TagsScreen, { records, isOffline: true })
  await pressButton('Delete Client')
  await pressButton('Delete tag')
  await screen.findByText('No tags yet')
  expect(await account.database.$count(contactTags)).toBe(0)
})
