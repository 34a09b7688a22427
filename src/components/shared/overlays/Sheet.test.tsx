import { renderComponent } from '@test/render'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { useState } from 'react'

import { AppText } from '@/components/shared/content/AppText'

import { Sheet } from './Sheet'

function OpenSheet({ hasChanges }: { hasChanges: boolean }) {
  const [isVisible, setIsVisible] = useState(true)
  return (
    <Sheet
      isVisible={isVisible}
      title="Note"
      hasChanges={hasChanges}
      onClose={() => setIsVisible(false)}
    >
      <AppText>Sheet content</AppText>
    </Sheet>
  )
}

async function pressClose(hasChanges: boolean) {
  await renderComponent(<OpenSheet hasChanges={hasChanges} />)
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }))
  })
}

it('unmounts its content after closing', async () => {
  await pressClose(false)

  await waitFor(() => expect(screen.queryByText('Sheet content')).toBeNull())
})

it('stays open when the user keeps editing', async () => {
  await pressClose(true)

  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }))

  expect(await screen.findByText('Sheet content')).toBeOnTheScreen()
})

it('closes when the user discards the changes', async () => {
  await pressClose(true)

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }))

  await waitFor(() => expect(screen.queryByText('Sheet content')).toBeNull())
})
