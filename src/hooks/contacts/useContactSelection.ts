import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { BackHandler, Platform } from 'react-native'

export type ContactSelection = {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null
  setSelectedIds: (ids: ReadonlySet<string> | null) => void
  /** Enters selection mode if necessary. */
  toggleContact: (contactId: string) => void
}

export function useContactSelection(): ContactSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null)
  const isSelecting = selectedIds !== null

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null)
        return true
      })
      return () => subscription.remove()
    }, [isSelecting]),
  )

  const toggleContact = useCallback((contactId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds)
      if (!ids.delete(contactId)) ids.add(contactId)
      return ids
    })
  }, [])

  return { selectedIds, setSelectedIds, toggleContact }
}
