import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Mic from 'lucide-react-native/icons/mic'
import PenLine from 'lucide-react-native/icons/pen-line'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { LogTouchSheet } from '@/components/contacts/LogTouchSheet'
import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { spacing } from '@/constants/theme'
import { useContactLinks } from '@/hooks/contacts/useContactLinks'
import type { Contact } from '@/types/contacts'
import { isLinkedInUrl } from '@/utils/contacts/contactLabels'

export function ContactActions({ contact }: { contact: Contact }) {
  const { id: contactId, profileUrl } = contact
  const { openProfile } = useContactLinks()
  const navigation = useNavigation()
  const [isLogging, setIsLogging] = useState(false)
  const draftButton = (
    <Button
      label="Draft"
      icon={PenLine}
      onPress={() => navigation.navigate('Draft', { contactId })}
    />
  )
  return (
    <>
      <View style={styles.rows}>
        {profileUrl ? (
          <ButtonRow>
            {draftButton}
            <Button
              label={isLinkedInUrl(profileUrl) ? 'LinkedIn' : 'Profile'}
              accessibilityLabel={isLinkedInUrl(profileUrl) ? 'Open LinkedIn' : 'Open profile'}
              variant="secondary"
              icon={ExternalLink}
              onPress={() => openProfile(profileUrl)}
            />
          </ButtonRow>
        ) : null}
        <ButtonRow>
          {!profileUrl && draftButton}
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
      </View>
      <LogTouchSheet
        contactId={contactId}
        isVisible={isLogging}
        onClose={() => setIsLogging(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } })
