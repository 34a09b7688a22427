import { useEffect, useRef } from 'react'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useOpenTab } from '@/hooks/navigation/useOpenTab'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useSyncStatus } from '@/hooks/sync/useSyncStatus'
import { buildNewestSignalsQuery } from '@/services/signals/signals'
import type { SignalWithContact } from '@/types/signals'

const MAX_COUNTED_SIGNALS = 100

function describeSignals([first, ...others]: SignalWithContact[]): string | null {
  if (!first) return null
  if (others.length === 0) return `${first.contactName}: ${first.summary}`
  return others.length + 1 < MAX_COUNTED_SIGNALS
    ? `${others.length + 1} new signals`
    : 'Lots of new signals'
}

function SignalWatcher() {
  // Not shared with the Signals screen, whose cached result may predate the first sync.
  const { data: signals } = useLocalQuery(buildNewestSignalsQuery(MAX_COUNTED_SIGNALS))
  const { showSnackbar } = useSnackbar()
  const openTab = useOpenTab()
  // Null until the signals that were already on the device have been read.
  const latestDetectedAt = useRef<string | null>(null)

  useEffect(() => {
    if (!signals) return
    const cutoff = latestDetectedAt.current
    latestDetectedAt.current = signals.reduce(
      (latest, { detectedAt }) => (detectedAt > latest ? detectedAt : latest),
      cutoff ?? '',
    )
    if (cutoff === null) return
    const text = describeSignals(signals.filter((each) => !each.read && each.detectedAt > cutoff))
    if (text) showSnackbar(text, { label: 'View', onPress: () => openTab('Signals') })
  }, [signals, showSnackbar, openTab])

  return null
}

/** Announces signals that arrive while the app is open. The first sync announces nothing. */
export function SignalAlerts() {
  return useSyncStatus((status) => status.hasCompletedFirstSync) ? <SignalWatcher /> : null
}
