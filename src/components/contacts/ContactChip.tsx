import X from 'lucide-react-native/icons/x'

import { Chip } from '@/components/shared/buttons/Chip'
import { useRecord } from '@/hooks/data/useRecord'

export function ContactChip({ contactId, onRemove }: { contactId: string; onRemove: () => void }) {
  const name = useRecord('contacts', contactId).data?.name
  if (!name) return null
  return (
    <Chip label={name} accessibilityLabel={`Remove ${name}`} trailingIcon={X} onPress={onRemove} />
  )
}
