import { useNavigation } from '@react-navigation/native'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import X from 'lucide-react-native/icons/x'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { ContactDetailPane } from '@/components/contacts/ContactDetailPane'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { AppText } from '@/components/shared/content/AppText'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

export const SIDE_PANEL_WIDTH = 440

type ContactSidePanelProps = {
  contactId: string
  onOpenContact: (contactId: string) => void
  onClose: () => void
}

export const ContactSidePanel = memo(function ContactSidePanel(props: ContactSidePanelProps) {
  const { contactId, onOpenContact, onClose } = props
  const navigation = useNavigation()
  const { colors } = useTheme()
  const borderColor = colors.outline
  return (
    <View role="complementary" aria-label="Contact" style={[styles.panel, { borderColor }]}>
      <View style={[styles.bar, { borderColor, backgroundColor: colors.surfaceMuted }]}>
        <AppText variant="label" style={styles.title}>
          Contact
        </AppText>
        <IconButton
          icon={Maximize2}
          label="Open as a page"
          variant="plain"
          onPress={() => navigation.navigate('ContactDetail', { contactId })}
        />
        <IconButton icon={X} label="Close contact" variant="plain" onPress={onClose} />
      </View>
      <ContactDetailPane contactId={contactId} onOpenContact={onOpenContact} onDeleted={onClose} />
    </View>
  )
})

const styles = StyleSheet.create({
  panel: { width: SIDE_PANEL_WIDTH, overflow: 'hidden', borderWidth: 1, borderRadius: radii.card },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
})
