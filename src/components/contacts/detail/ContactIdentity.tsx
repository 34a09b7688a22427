import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { Card } from '@/components/shared/content/Card'
import { Pill } from '@/components/shared/content/Pill'
import { radii, spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import type { Contact, Tag } from '@/types/contacts'
import type { ToneColor } from '@/utils/colors'
import { formatNameWithNickname, formatPosition } from '@/utils/contacts/contactLabels'

const LONG_NAME_LENGTH = 24

export function ContactIdentity({ contact, tags }: { contact: Contact; tags: Tag[] }) {
  const { isCompact } = useBreakpoint()
  const name = formatNameWithNickname(contact)
  const isLongName = name.length > LONG_NAME_LENGTH
  const position = formatPosition(contact)
  return (
    <View style={styles.row}>
      <Card isPadded={false} style={styles.avatarRing}>
        <Avatar name={contact.name} tier={contact.tier} size={isCompact ? 48 : 58} />
      </Card>
      <View style={styles.text}>
        <AppText variant="title" selectable style={isLongName ? styles.longName : styles.name}>
          {name}
        </AppText>
        {position ? <AppText variant="secondary">{position}</AppText> : null}
        {contact.location ? <AppText variant="secondary">{contact.location}</AppText> : null}
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map((tag) => (
              <Pill key={tag.id} label={tag.name} color={tag.color as ToneColor} />
            ))}
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  avatarRing: { padding: 3, borderRadius: radii.pill },
  text: { flex: 1, alignSelf: 'center', gap: 2 },
  name: { fontSize: 24, lineHeight: 30 },
  longName: { fontSize: 19, lineHeight: 24, letterSpacing: -0.5 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
})
