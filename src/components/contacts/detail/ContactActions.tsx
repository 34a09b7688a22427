import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Mic from 'lucide-react-native/icons/mic'
import PenLine from 'lucide-react-native/icons/pen-line'
import { useState } from 'react'

import { LogTouchSheet } from '@/components/contacts/LogTouchSheet'
import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'

export function ContactActions({ contactId }: { contactId: string }) {
  const navigation = useNavigation()
  const [isLogging, setIsLogging] = useState(false)
  return (
    <>
      <ButtonRow>
        <Button
          label="Draft"
          icon={PenLine}
          onPress={() => navigation.navigate('Draft', { contactId })}
        />
        <Button
          label="Record note"
          variant="secondary"
          icon={Mic}
          onPress={() => navigation.navigate('RecordNote', { contactId })}
        />
        <Button
          label="Log touch"
          variant="secondary"
          icon={Check}
          onPress={() => setIsLogging(true)}
        />
      </ButtonRow>
      <LogTouchSheet
        contactId={contactId}
        isVisible={isLogging}
        onClose={() => setIsLogging(false)}
      />
    </>
  )
}
