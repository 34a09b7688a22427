import { useEffect, useRef } from 'react'
import { View } from 'react-native'

import { ListRow, type ListRowProps } from '@/components/shared/content/ListRow'

/** A row for `useSearchSelection`. In a browser it scrolls into view when it becomes selected. */
export function SearchResultRow(props: ListRowProps) {
  const rowRef = useRef<View & Partial<Pick<Element, 'scrollIntoView'>>>(null)

  useEffect(() => {
    if (props.isSelected) rowRef.current?.scrollIntoView?.({ block: 'nearest' })
  }, [props.isSelected])

  return (
    <View ref={rowRef}>
      <ListRow {...props} />
    </View>
  )
}
