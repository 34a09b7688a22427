import MicOff from 'lucide-react-native/icons/mic-off'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { useServices } from '@/hooks/session/useServices'

type MicrophoneDeniedProps = { onRetry: () => void; onType: () => void }

export function MicrophoneDenied({ onRetry, onType }: MicrophoneDeniedProps) {
  const { openMicrophoneSettings } = useServices().audio
  const instruction = openMicrophoneSettings
    ? 'Turn it on for Warmlist in Settings.'
    : "Check that one is connected, and allow it in your browser's address bar."

  return (
    <EmptyState
      icon={MicOff}
      title="Microphone needed"
      message={`Warmlist only listens while you record a note. ${instruction}`}
    >
      {openMicrophoneSettings && <Button label="Open Settings" onPress={openMicrophoneSettings} />}
      <Button
        label="Try again"
        variant={openMicrophoneSettings ? 'secondary' : 'primary'}
        onPress={onRetry}
      />
      <Button label="Type a note instead" variant="text" onPress={onType} />
    </EmptyState>
  )
}
