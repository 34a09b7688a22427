import { buildErrorResponse } from '@test/fakes/fakeHttp'
import { renderComponent } from '@test/render'
import { act, screen } from '@testing-library/react-native'

import { SyncBanner } from './SyncBanner'

it('shows a sync failure that is not an outage', async () => {
  const { account, server } = await renderComponent(<SyncBanner />)
  server.on('GET /sync', () => buildErrorResponse(422, 'validation_failed'))

  await act(() => expect(account.sync.synchronize()).rejects.toMatchObject({ status: 422 }))

  expect(screen.getByText("Can't sync, so this may be out of date.")).toBeOnTheScreen()
})
