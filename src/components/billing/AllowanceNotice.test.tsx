import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { ComponentProps } from 'react'

import type { PlanUsage } from '@/types/generated'
import { buildPlanUsage } from '@test/buildPlanUsage'
import { renderComponent } from '@test/render'

import { AllowanceNotice } from './AllowanceNotice'

function renderNotice(limit: ComponentProps<typeof AllowanceNotice>['limit'], usage: PlanUsage) {
  return renderComponent(<AllowanceNotice limit={limit} />, {
    user: { plan: 'free' },
    setUpServer: (server) => server.on('GET /billing/usage', () => usage),
  })
}

it.each([
  ['drafts', { draftCount: 2 }, '1 free draft left today'],
  ['drafts', { draftCount: 3 }, 'No free drafts left today'],
  ['voice_extractions', { voiceExtractionCount: 3 }, '2 free voice notes left this month'],
  ['contacts', { contactCount: 45 }, '5 free contacts left'],
  ['contacts', { contactCount: 80 }, 'No free contacts left'],
  ['contacts', { contactCount: 50, heldCount: 12 }, '12 more people are waiting'],
] as const)('describes %s at %j', async (limit, counts, expectedText) => {
  await renderNotice(limit, buildPlanUsage(counts))

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('shows nothing far from the limit', async () => {
  const { server } = await renderNotice('contacts', buildPlanUsage({ contactCount: 39 }))

  await waitFor(() => expect(server.getRequests('GET /billing/usage')).toHaveLength(1))

  expect(screen.queryByText(/left/)).toBeNull()
})

it('opens the paywall for its limit', async () => {
  const { getCurrentRoute } = await renderNotice('drafts', buildPlanUsage({ draftCount: 2 }))

  fireEvent.press(await screen.findByRole('button', { name: 'Get Pro' }))

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { limit: 'drafts' } })
})
