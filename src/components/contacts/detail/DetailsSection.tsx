import type { LucideIcon } from 'lucide-react-native'
import Cake from 'lucide-react-native/icons/cake'
import Handshake from 'lucide-react-native/icons/handshake'
import Link from 'lucide-react-native/icons/link'
import Mail from 'lucide-react-native/icons/mail'
import Phone from 'lucide-react-native/icons/phone'
import Repeat from 'lucide-react-native/icons/repeat'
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
import { useToday } from '@/hooks/shared/useToday'
import type { Contact } from '@/types/contacts'
import { formatBirthday } from '@/utils/contacts/birthdays'
import { formatCadence } from '@/utils/contacts/cadence'
import { formatProfileUrl } from '@/utils/contacts/contactLabels'
import { formatPhoneNumber } from '@/utils/contacts/phoneNumbers'
import { formatShortDate } from '@/utils/time/dates'

type DetailRowProps = { icon: LucideIcon; label: string; value: string; onPress?: () => void }

function DetailRow({ icon, label, value, onPress }: DetailRowProps) {
  const content = (
    <>
      <Icon icon={icon} color="textSecondary" />
      <View style={styles.text}>
        <AppText variant="caption">{label}</AppText>
        <AppText color={onPress ? 'accentText' : 'textPrimary'} numberOfLines={2}>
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

function listDistinctValues(primaryValue: string | null, alternateValues: string[]): string[] {
  return [...new Set(primaryValue ? [primaryValue, ...alternateValues] : alternateValues)]
}

export function DetailsSection({ contact }: { contact: Contact }) {
  const { profileUrl, birthday, connectedOn } = contact
  const { callPhone, writeEmail, openProfile } = useContactLinks()
  const phoneRegion = usePhoneRegion()
  const today = useToday()
  const sourceLabels = contact.sources.map((kind) => SOURCES[kind].label).join(', ')

  return (
    <Section label="Details" footnote={sourceLabels ? `From: ${sourceLabels}` : 'Added by you'}>
      <RowGroup>
        {listDistinctValues(contact.email, contact.alternateEmails).map((email) => (
          <DetailRow
            key={email}
            icon={Mail}
            label="Email"
            value={email}
            onPress={() => writeEmail(email)}
          />
        ))}
        {listDistinctValues(contact.phone, contact.alternatePhones).map((phone) => (
          <DetailRow
            key={phone}
            icon={Phone}
            label="Phone"
            value={formatPhoneNumber(phone, phoneRegion)}
            onPress={() => callPhone(phone)}
          />
        ))}
        {profileUrl ? (
          <DetailRow
            icon={Link}
            label="Profile"
            value={formatProfileUrl(profileUrl)}
            onPress={() => openProfile(profileUrl)}
          />
        ) : null}
        {birthday ? (
          <DetailRow icon={Cake} label="Birthday" value={formatBirthday(birthday)} />
        ) : null}
        {connectedOn ? (
          <DetailRow
            icon={Handshake}
            label="Connected"
            value={formatShortDate(connectedOn, today)}
          />
        ) : null}
        <DetailRow
          icon={Repeat}
          label="Cadence"
          value={`Keep in touch ${formatCadence(contact)}`}
        />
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
