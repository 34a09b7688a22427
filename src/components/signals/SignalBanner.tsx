import { Notice } from '@/components/shared/feedback/Notice'
import { SIGNAL_ICONS } from '@/constants/signalKinds'
import type { Signal } from '@/types/signals'

type SignalBannerProps = { signal: Pick<Signal, 'kind' | 'summary'>; numberOfLines?: number }

export function SignalBanner({ signal, numberOfLines }: SignalBannerProps) {
  return (
    <Notice
      icon={SIGNAL_ICONS[signal.kind]}
      color="signal"
      text={signal.summary}
      numberOfLines={numberOfLines}
    />
  )
}
