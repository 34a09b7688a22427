import type { LucideIcon } from 'lucide-react-native'
import Cake from 'lucide-react-native/icons/cake'
import Handshake from 'lucide-react-native/icons/handshake'
import Info from 'lucide-react-native/icons/info'
import Link from 'lucide-react-native/icons/link'
import Mail from 'lucide-react-native/icons/mail'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import Repeat from 'lucide-react-native/icons/repeat'
import UserRound from 'lucide-react-native/icons/user-round'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { SOURCES } from '@/constants/sources'
import { spacing } from '@/constants/theme'
import { useContactLinks } from '@/hooks/contacts/useContactLinks'
import { usePhoneRegion } from '@/hooks/settings/usePhoneRegion'
import {
  CONTACT_FIELD_NAMES,
  CONTACT_FIELDS,
  type ContactFieldName,
  formatFieldValue,
  listFieldValues,
  type ValueType,
} from '@/services/contacts/contactFields'
import type { Contact } from '@/types/contacts'
import { formatCadence } from '@/utils/contacts/cadence'

const FIELD_ICONS: Partial<Record<ContactFieldName, LucideIcon>> = {
  email: Mail,
  phone: Phone,
  profileUrl: Link,
  birthday: Cake,
  location: MapPin,
  nickname: UserRound,
  connectedOn: Handshake,
}

/** A paragraph has a section of its own. */
const DETAIL_FIELD_NAMES = CONTACT_FIELD_NAMES.filter(
  (name) => CONTACT_FIELDS[name].group !== 'heading' && CONTACT_FIELDS[name].type !== 'paragraph',
)

function describeCadence(contact: Contact): string {
  if (contact.isArchived) return 'Paused while archived'
  return contact.isCadenceDeferred
    ? `Suggested when Today has room, and ${formatCadence(contact)} once you log a touch`
    : `Keep in touch ${formatCadence(contact)}`
}

type DetailRowProps = { icon: LucideIcon; label: string; value: string; onPress?: () => void }

function DetailRow({ icon, label, value, onPress }: DetailRowProps) {
  const content = (
    <>
      <Icon icon={icon} color="textSecondary" />
      <View style={styles.text}>
        <AppText variant="caption">{label}</AppText>
        <AppText color={onPress ? 'accentText' : 'textPrimary'} numberOfLines={4}>
          {value}
        </AppText>
      </View>
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable role="link" aria-label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  )
}

export function DetailsSection({ contact }: { contact: Contact }) {
  const { callPhone, writeEmail, openProfile } = useContactLinks()
  const phoneRegion = usePhoneRegion()
  const sourceLabels = contact.sources.map((kind) => SOURCES[kind].label).join(', ')
  const openers: Partial<Record<ValueType, (value: string) => void>> = {
    email: writeEmail,
    phone: callPhone,
    url: openProfile,
  }

  function renderRows(name: ContactFieldName) {
    const { label, type } = CONTACT_FIELDS[name]
    const openValue = openers[type]
    return listFieldValues(contact, name).map((value) => (
      <DetailRow
        key={`${name}/${value}`}
        icon={FIELD_ICONS[name] ?? Info}
        label={label}
        value={formatFieldValue(name, value, phoneRegion)}
        onPress={openValue && (() => openValue(value))}
      />
    ))
  }

  return (
    <Section label="Details" footnote={sourceLabels ? `From: ${sourceLabels}` : 'Added by you'}>
      <RowGroup>
        {DETAIL_FIELD_NAMES.flatMap(renderRows)}
        <DetailRow icon={Repeat} label="Cadence" value={describeCadence(contact)} />
      </RowGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
})
