import { renderComponent } from '@test/render'
import { fireEvent, screen } from '@testing-library/react-native'

import { AppText } from '@/components/shared/content/AppText'

import { ErrorBoundary } from './ErrorBoundary'

it('renders its children again on Try again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined)
  let shouldThrow = true
  function UnreliableText() {
    if (shouldThrow) throw new Error('render failed')
    return <AppText>Recovered</AppText>
  }
  await renderComponent(
    <ErrorBoundary>
      <UnreliableText />
    </ErrorBoundary>,
  )
  logError.mockRestore()

  shouldThrow = false
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))

  expect(screen.getByText('Recovered')).toBeOnTheScreen()
})
