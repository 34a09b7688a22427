import { buildContact } from '@test/builders'
import { renderComponent } from '@test/render'
import { act, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { updateRecord } from '@/services/sync/changes'

import { useRecord } from './useRecord'

const contact = buildContact({ id: 'contact-1', name: 'Maya Chen' })
const records = { contacts: [contact] }

function ContactName() {
  return <Text>{useRecord('contacts', 'contact-1').data?.name}</Text>
}

it('shows a local edit while offline', async () => {
  const { account } = await renderComponent(<ContactName />, { records, isOffline: true })
  await screen.findByText('Maya Chen')

  await act(() =>
    account.records.write([updateRecord('contacts', 'contact-1', { name: 'Maya Park' })]),
  )

  expect(await screen.findByText('Maya Park')).toBeOnTheScreen()
})

it("shows another device's edit", async () => {
  const { server } = await renderComponent(<ContactName />, { records })
  await screen.findByText('Maya Chen')

  server.putRecords({ contacts: [{ ...contact, name: 'Maya Lee' }] })

  expect(await screen.findByText('Maya Lee')).toBeOnTheScreen()
})
