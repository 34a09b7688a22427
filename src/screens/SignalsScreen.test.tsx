import { buildContact, buildSignal, buildSourceConnection } from '@test/builders'
import { type RenderOptions, renderScreen } from '@test/render'
import { renderApp } from '@test/renderApp'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { SignalsScreen } from './SignalsScreen'

const contacts = [buildContact({ id: 'contact-1' })]
const promotion = buildSignal({ id: 'signal-1', summary: 'Promoted from Manager to Director' })
const birthday = buildSignal({
  type: 'milestone',
  kind: 'birthday',
  summary: 'Birthday on 2 January',
  opener: 'Happy birthday!',
  detectedAt: '2027-01-02T08:00:00.000Z',
  read: true,
})

function renderSignals(records: RenderOptions['records'], options: RenderOptions = {}) {
  return renderScreen(SignalsScreen, {
    name: 'Signals',
    records: { contacts, ...records },
    ...options,
  })
}

const buildNetworkImport = (lastSyncAt: string) => [buildSourceConnection({ lastSyncAt })]

describe('SignalsScreen', () => {
  it('shows the contact, type, time, summary and opener', async () => {
    await renderSignals({ signals: [promotion] })

    expect(await screen.findByText('Promoted from Manager to Director')).toBeOnTheScreen()
    expect(screen.getByText('Maya Chen')).toBeOnTheScreen()
    expect(screen.getByText('Promotion · Today')).toBeOnTheScreen()
    expect(screen.getByText('Congratulations on the promotion!')).toBeOnTheScreen()
  })

  it('separates unread from read signals', async () => {
    await renderSignals({ signals: [birthday, promotion] })

    expect(await screen.findByText('1 new')).toBeOnTheScreen()
    expect(screen.getByText('Earlier')).toBeOnTheScreen()
    expect(screen.getAllByLabelText('Unread')).toHaveLength(1)
  })

  it('opens the draft and marks the signal read on a tap', async () => {
    const { server, getCurrentRoute } = await renderSignals({ signals: [promotion] })

    fireEvent.press(await screen.findByText('Promoted from Manager to Director'))

    await waitFor(() => expect(server.getRecords('signals')).toMatchObject([{ read: true }]))
    expect(getCurrentRoute()).toMatchObject({
      name: 'Draft',
      params: { contactId: 'contact-1', signalId: 'signal-1' },
    })
  })

  it('restores a dismissed signal as unread with Undo', async () => {
    await renderSignals({ signals: [promotion] })

    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss signal about Maya Chen' }))
    await screen.findByText('No signals yet')
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }))

    expect(await screen.findByText('1 new')).toBeOnTheScreen()
  })

  it('marks everything read', async () => {
    await renderSignals({ signals: [promotion, buildSignal()] })

    fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }))

    expect(await screen.findByText('All read')).toBeOnTheScreen()
  })

  it('works offline', async () => {
    await renderSignals({ signals: [promotion] }, { isOffline: true })

    expect(await screen.findByText('Promoted from Manager to Director')).toBeOnTheScreen()
  })

  it('says how old the network data is', async () => {
    await renderSignals({ sourceConnections: buildNetworkImport('2027-01-03T10:00:00.000Z') })

    expect(await screen.findByText('Your LinkedIn data is 9 days old.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Update' })).toBeNull()
  })

  it('prompts for a fresh export after a month', async () => {
    const { getCurrentRoute } = await renderSignals({
      signals: [promotion],
      sourceConnections: buildNetworkImport('2026-12-13T10:00:00.000Z'),
    })

    fireEvent.press(await screen.findByRole('button', { name: 'Update' }))

    expect(getCurrentRoute()).toMatchObject({ name: 'ImportFile', params: { origin: 'linkedin' } })
  })

  it('offers an import when there are no signals', async () => {
    await renderSignals({})

    expect(await screen.findByRole('button', { name: 'Import connections' })).toBeOnTheScreen()
  })

  it('is locked on the free plan', async () => {
    const { getCurrentRoute } = await renderSignals({}, { user: { plan: 'free' } })

    fireEvent.press(await screen.findByRole('button', { name: 'Unlock signals' }))

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { limit: 'signals' } })
  })
})

describe('SignalAlerts', () => {
  async function renderAlerts() {
    const { server } = await renderApp({
      records: { contacts, signals: [{ ...birthday, read: false }] },
    })
    await screen.findByLabelText(/signals.*1/i)
    return server
  }

  it('announces only the signal that arrives while the app is open', async () => {
    const server = await renderAlerts()

    await act(async () => server.putRecords({ signals: [promotion] }))

    expect(
      await screen.findByText('Maya Chen: Promoted from Manager to Director'),
    ).toBeOnTheScreen()
  })

  it('counts signals that arrive together', async () => {
    const server = await renderAlerts()

    await act(async () => server.putRecords({ signals: [promotion, buildSignal()] }))

    expect(await screen.findByText('2 new signals')).toBeOnTheScreen()
  })
})
