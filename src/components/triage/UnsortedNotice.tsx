import { useNavigation } from '@react-navigation/native'
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end'

import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { buildUnsortedCountQuery } from '@/services/triage/quickSort'
import { formatNumber } from '@/utils/text'

const MIN_UNSORTED_COUNT = 10

/** Links to quick sort while enough contacts await it. */
export function UnsortedNotice() {
  const navigation = useNavigation()
  const unsortedCount = useLocalQuery(buildUnsortedCountQuery()).data ?? 0
  if (unsortedCount < MIN_UNSORTED_COUNT) return null
  return (
    <Notice
      icon={GalleryVerticalEnd}
      color="tierOther"
      text={`${formatNumber(unsortedCount)} not sorted yet`}
      action={
        <Button
          label="Quick sort"
          variant="text"
          onPress={() => navigation.navigate('QuickSort')}
        />
      }
    />
  )
}
