import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet'
import { Button } from '@/components/shared/buttons/Button'
import { WinFormSheet } from '@/components/wins/WinFormSheet'
import { useSheetSelection } from '@/hooks/week/useSheetSelection'

/** Asks for the contact, and then for the win. */
export function LogWinButton() {
  const [isPicking, setIsPicking] = useState(false)
  const formSheet = useSheetSelection<string>()

  return (
    <>
      <Button
        label="Log a win"
        variant="text"
        icon={Plus}
        onPress={() => setIsPicking(true)}
        style={styles.button}
      />
      {isPicking && (
        <ContactPickerSheet
          title="Who is the work for?"
          onPick={({ id }) => {
            setIsPicking(false)
            formSheet.open(id)
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
      {formSheet.selection && (
        <WinFormSheet
          key={formSheet.selection}
          {...formSheet.control}
          contactId={formSheet.selection}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
})
