import { renderComponent } from '@test/render'
import { fireEvent, screen } from '@testing-library/react-native'

import { Button } from './Button'
import { Chip } from './Chip'

function pressAt(label: string, timestamp: number, detail?: number) {
  fireEvent.press(screen.getByText(label), { nativeEvent: { timestamp, detail } })
}

it('acts once on a double tap', async () => {
  const onPress = jest.fn()
  await renderComponent(<Button label="Save" onPress={onPress} />)

  pressAt('Save', 1000)
  pressAt('Save', 1150)

  expect(onPress).toHaveBeenCalledTimes(1)
})

it('acts again on a later tap', async () => {
  const onPress = jest.fn()
  await renderComponent(<Button label="Save" onPress={onPress} />)

  pressAt('Save', 1000)
  pressAt('Save', 1400)

  expect(onPress).toHaveBeenCalledTimes(2)
})

it('ignores the second click of a double click that began on another control', async () => {
  const onPress = jest.fn()
  await renderComponent(<Button label="Delete" onPress={onPress} />)

  pressAt('Delete', 1000, 2)

  expect(onPress).not.toHaveBeenCalled()
})

it('passes each tap to a checkbox', async () => {
  const onPress = jest.fn()
  await renderComponent(<Chip role="checkbox" label="Client" onPress={onPress} />)

  pressAt('Client', 1000)
  pressAt('Client', 1150)

  expect(onPress).toHaveBeenCalledTimes(2)
})
