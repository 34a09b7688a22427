import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import Briefcase from 'lucide-react-native/icons/briefcase'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Mail from 'lucide-react-native/icons/mail'
import Merge from 'lucide-react-native/icons/merge'
import Pencil from 'lucide-react-native/icons/pencil'
import Phone from 'lucide-react-native/icons/phone'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ShareFileSheet } from '@/components/briefcase/ShareFileSheet'
import { ManualMerge } from '@/components/duplicates/ManualMerge'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { ActionMenu } from '@/components/shared/overlays/ActionMenu'
import { spacing } from '@/constants/theme'
import { useConfirmContactDeletion } from '@/hooks/contacts/useConfirmContactDeletion'
import { useContactLinks } from '@/hooks/contacts/useContactLinks'
import { useSetArchived } from '@/hooks/contacts/useSetArchived'
import { useAccount } from '@/hooks/session/useAccount'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { eraseContacts } from '@/services/erasure/eraseContacts'
import type { Contact } from '@/types/contacts'

type ContactToolbarProps = {
  contact: Contact
  /** Adds the Call and Email shortcuts. */
  hasShortcuts: boolean
  onDeleted?: () => void
  /** Called when a merge has replaced this contact with another. */
  onReplaced: (contactId: string) => void
}

export function ContactToolbar(props: ContactToolbarProps) {
  const { contact, hasShortcuts, onDeleted, onReplaced } = props
  const { id: contactId, name, phone, email } = contact
  const account = useAccount()
  const navigation = useNavigation()
  const confirmDeletion = useConfirmContactDeletion()
  const { showSnackbar, showError } = useSnackbar()
  const { callPhone, writeEmail } = useContactLinks()
  const setArchived = useSetArchived()
  const [isSharing, setIsSharing] = useState(false)
  const [isMerging, setIsMerging] = useState(false)

  async function deleteContact() {
    if (!(await confirmDeletion(name))) return
    await eraseContacts(account, [contactId])
    showSnackbar(`${name} deleted`)
    onDeleted?.()
  }

  const menuActions = [
    {
      label: 'Type a note',
      icon: Keyboard,
      onPress: () => navigation.navigate('TypeNote', { contactId }),
    },
    { label: 'Share a file', icon: Briefcase, onPress: () => setIsSharing(true) },
    { label: 'Merge with another contact', icon: Merge, onPress: () => setIsMerging(true) },
    {
      label: contact.isArchived ? 'Unarchive' : 'Archive',
      icon: Archive,
      onPress: () => void setArchived(contact, !contact.isArchived),
    },
    {
      label: 'Delete contact',
      icon: Trash,
      isDestructive: true,
      onPress: () => void deleteContact().catch(showError),
    },
  ]

  return (
    <View style={styles.toolbar}>
      {hasShortcuts && phone ? (
        <IconButton icon={Phone} label="Call" onPress={() => callPhone(phone)} />
      ) : null}
      {hasShortcuts && email ? (
        <IconButton icon={Mail} label="Send an email" onPress={() => writeEmail(email)} />
      ) : null}
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => navigation.navigate('ContactEdit', { contactId })}
      />
      <ActionMenu title={name} actions={menuActions} />
      <ShareFileSheet
        contactId={contactId}
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
      />
      {isMerging && (
        <ManualMerge
          contact={contact}
          onClose={() => setIsMerging(false)}
          onMerged={(targetId) => targetId !== contactId && onReplaced(targetId)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
})
