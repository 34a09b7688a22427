import { renderComponent } from '@test/render'
import { fireEvent, screen } from '@testing-library/react-native'

import { DateSheet } from './DateSheet'

async function renderSheet() {
  const onSelect = jest.fn()
  await renderComponent(
    <DateSheet isVisible title="Reschedule" onSelect={onSelect} onClose={jest.fn()} />,
    {
      user: { timezone: 'Pacific/Auckland' },
      now: '2027-01-12T15:00:00.000Z',
    },
  )
  await screen.findByText('Wed 20 Jan')
  return onSelect
}

it("counts presets from today in the user's time zone", async () => {
  const onSelect = await renderSheet()

  fireEvent.press(screen.getByText('Tomorrow'))

  expect(onSelect).toHaveBeenCalledWith('2027-01-14')
})

it('offers no year that the server refuses', async () => {
  await renderSheet()

  fireEvent.press(screen.getByRole('button', { name: /^Another date/ }))

  const calendar = screen.getByTestId('calendar-Another date')
  expect(calendar).toHaveProp('maximumDate', new Date(2200, 11, 31))
})

it('selects the date chosen in the calendar', async () => {
  const onSelect = await renderSheet()

  fireEvent.press(screen.getByRole('button', { name: /^Another date/ }))
  fireEvent(screen.getByTestId('calendar-Another date'), 'valueChange', {}, new Date(2027, 2, 3))
  fireEvent.press(screen.getByRole('button', { name: 'Set date' }))

  expect(onSelect).toHaveBeenCalledWith('2027-03-03')
})
