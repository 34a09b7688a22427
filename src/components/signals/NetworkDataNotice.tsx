import { useNavigation } from '@react-navigation/native'
import Clock from 'lucide-react-native/icons/clock'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { Notice } from '@/components/shared/feedback/Notice'

const STALE_AGE_DAYS = 30

function describeAge(ageDays: number): string {
  if (ageDays <= 0) return 'Your LinkedIn data is from today.'
  if (ageDays === 1) return 'Your LinkedIn data is from yesterday.'
  return `Your LinkedIn data is ${ageDays} days old.`
}

/** Job changes show only when a newer export is imported, so an old one prompts for that. */
export function NetworkDataNotice({ ageDays }: { ageDays: number | null }) {
  const navigation = useNavigation()
  if (ageDays !== null && ageDays < STALE_AGE_DAYS) {
    return <AppText variant="secondary">{describeAge(ageDays)}</AppText>
  }
  return (
    <Notice
      icon={Clock}
      text={
        ageDays === null
          ? 'Import your LinkedIn connections to hear about job changes.'
          : `${describeAge(ageDays)} Import a fresh export to see who has moved.`
      }
      action={
        <Button
          label={ageDays === null ? 'Import' : 'Update'}
          variant="text"
          onPress={() => navigation.navigate('ImportFile', { origin: 'linkedin' })}
        />
      }
    />
  )
}
