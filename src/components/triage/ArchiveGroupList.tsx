import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { RowGroupItem } from '@/components/shared/content/RowGroup'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { spacing } from '@/constants/theme'
import { usePhoneRegion } from '@/hooks/settings/usePhoneRegion'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import type { ArchiveGroup, GroupedContact } from '@/services/triage/archiveGroups'
import type { ArchiveGroupKind } from '@/services/triage/classifyContact'
import { formatPhoneNumber } from '@/utils/contacts/phoneNumbers'
import { formatNumber } from '@/utils/text'

type Selection = {
  uncheckedIds: ReadonlySet<string>
  onCheck: (contacts: GroupedContact[], isChecked: boolean) => void
}

/** A group's heading if `contact` is absent. */
type ListItem = { group: ArchiveGroup; contact?: GroupedContact }

const GROUP_LABELS: Record<ArchiveGroupKind, string> = {
  business: 'Businesses',
  serviceNumber: 'Service numbers',
  mailbox: 'Shared mailboxes',
  unnamed: 'No name',
}

function GroupHeading({ group, uncheckedIds, onCheck }: Selection & { group: ArchiveGroup }) {
  const title = GROUP_LABELS[group.kind]
  const hasUnchecked = group.contacts.some(({ id }) => uncheckedIds.has(id))
  const checkLabel = hasUnchecked ? 'Tick all' : 'Untick all'
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <SectionLabel>{`${title} · ${formatNumber(group.contacts.length)}`}</SectionLabel>
      </View>
      <Button
        label={checkLabel}
        accessibilityLabel={`${checkLabel}: ${title}`}
        variant="text"
        onPress={() => onCheck(group.contacts, hasUnchecked)}
      />
    </View>
  )
}

function CandidateRow({ contact, uncheckedIds, onCheck }: Selection & { contact: GroupedContact }) {
  const { id, name, email, phone } = contact
  const phoneRegion = usePhoneRegion()
  const isChecked = !uncheckedIds.has(id)
  const detail = email ?? (phone && formatPhoneNumber(phone, phoneRegion))
  const hasDetail = detail && name !== email && name !== phone
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isChecked}
      onPress={() => onCheck([contact], !isChecked)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {name}
        </AppText>
        {hasDetail ? (
          <AppText variant="secondary" numberOfLines={1}>
            {detail}
          </AppText>
        ) : null}
      </View>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  )
}

export function ArchiveGroupList({ groups, ...selection }: Selection & { groups: ArchiveGroup[] }) {
  const padding = useScreenPadding()
  const items = groups.flatMap((group): ListItem[] => [
    { group },
    ...group.contacts.map((contact) => ({ group, contact })),
  ])
  return (
    <FlashList
      data={items}
      keyExtractor={({ group, contact }) => contact?.id ?? group.kind}
      getItemType={({ contact }) => (contact ? 'contact' : 'heading')}
      renderItem={({ item: { group, contact } }) =>
        contact ? (
          <RowGroupItem
            isFirst={contact === group.contacts[0]}
            isLast={contact === group.contacts.at(-1)}
          >
            <CandidateRow contact={contact} {...selection} />
          </RowGroupItem>
        ) : (
          <GroupHeading group={group} {...selection} />
        )
      }
      ListHeaderComponent={
        <ScreenTitle
          title="These may not be people"
          description="Untick anyone you want to hear about. Archived contacts keep everything, and are never suggested."
        />
      }
      contentContainerStyle={padding}
    />
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 1 },
})
