import { renderComponent } from '@test/render'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { Button } from '@/components/shared/buttons/Button'

import { useExclusiveMutation } from './useExclusiveMutation'

function SaveButton({ save }: { save: () => Promise<void> }) {
  const mutation = useExclusiveMutation({ mutationFn: save })
  return <Button label={mutation.isError ? 'Retry' : 'Save'} onPress={() => mutation.mutate()} />
}

function pressAt(label: string, timestamp: number) {
  fireEvent.press(screen.getByText(label), { nativeEvent: { timestamp } })
}

it('ignores a later press that arrives before the pending state renders', async () => {
  const save = jest.fn(() => new Promise<void>(() => {}))
  await renderComponent(<SaveButton save={save} />)

  await act(async () => {
    pressAt('Save', 1000)
    pressAt('Save', 3000)
  })

  expect(save).toHaveBeenCalledTimes(1)
})

it('runs again after a failure', async () => {
  const save = jest.fn(() => Promise.reject(new Error('disk is full')))
  await renderComponent(<SaveButton save={save} />)
  pressAt('Save', 1000)
  await screen.findByText('Retry')

  await act(async () => pressAt('Retry', 3000))

  expect(save).toHaveBeenCalledTimes(2)
})
