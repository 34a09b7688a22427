import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Plus from 'lucide-react-native/icons/plus'
import Trophy from 'lucide-react-native/icons/trophy'
import UserPen from 'lucide-react-native/icons/user-pen'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet'
import { Button } from '@/components/shared/buttons/Button'
import { Avatar } from '@/components/shared/content/Avatar'
import { Icon } from '@/components/shared/content/Icon'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { ActionMenu } from '@/components/shared/overlays/ActionMenu'
import { spacing } from '@/constants/theme'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import type { ContactWins } from '@/services/wins/readContactWins'
import { setReferrer } from '@/services/wins/wins'
import type { Contact } from '@/types/contacts'
import type { Win } from '@/types/wins'
import { formatTotals } from '@/utils/money'
import { formatCount, getFirstName, joinPresent } from '@/utils/text'

import { ThankYouOffer } from './ThankYouOffer'
import { WinFormSheet } from './WinFormSheet'
import { WinRow } from './WinRow'

function describeWins(wins: Win[]): string | null {
  if (wins.length === 0) return null
  return joinPresent([formatCount(wins.length, 'win'), formatTotals(wins)], ' · ')
}

type SummaryGroupProps = {
  icon: LucideIcon
  title: string
  subtitle: string | null
  children: ReactNode
}

/** A row that shows the rows behind its figure when pressed. */
function SummaryGroup({ icon, title, subtitle, children }: SummaryGroupProps) {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessibilityLabel={joinPresent([title, subtitle, isExpanded ? 'hide' : 'show'], ', ')}
        leading={<IconTile icon={icon} color="success" />}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </RowGroup>
  )
}

type WinsSectionProps = {
  contact: Contact
  contactWins: ContactWins
  onOpenContact: (contactId: string) => void
}

export function WinsSection({ contact, contactWins, onOpenContact }: WinsSectionProps) {
  const { wins, referrer, referrals } = contactWins
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const [openSheet, setOpenSheet] = useState<'win' | 'referrer' | null>(null)
  const closeSheet = () => setOpenSheet(null)
  const openPicker = () => setOpenSheet('referrer')

  function saveReferrer(referrerId: string | null) {
    closeSheet()
    const message = referrerId ? 'Referrer saved' : 'Referrer removed'
    void writeWithUndo(setReferrer(account, contact.id, referrerId), message)
  }

  return (
    <Section label="Wins and referrals">
      {wins.length > 0 && (
        <SummaryGroup
          icon={Trophy}
          title={formatCount(wins.length, 'win')}
          subtitle={formatTotals(wins)}
        >
          {wins.map((win) => (
            <WinRow key={win.id} win={win} />
          ))}
        </SummaryGroup>
      )}
      {referrer && (
        <RowGroup>
          <ListRow
            title={referrer.name}
            subtitle={`Referred ${getFirstName(contact.name)}`}
            numberOfLines={2}
            leading={<Avatar name={referrer.name} tier={referrer.tier} size={38} />}
            actions={
              <ActionMenu
                title={`Referred by ${referrer.name}`}
                label="Referrer actions"
                variant="plain"
                actions={[
                  { label: 'Change referrer', icon: UserPen, onPress: openPicker },
                  { label: 'Remove referrer', icon: X, onPress: () => saveReferrer(null) },
                ]}
              />
            }
            onPress={() => onOpenContact(referrer.id)}
          />
        </RowGroup>
      )}
      <ThankYouOffer contactId={contact.id} contactWins={contactWins} />
      {referrals.length > 0 && (
        <SummaryGroup
          icon={Users}
          title={`Referred ${formatCount(referrals.length, 'person', 'people')}`}
          subtitle={describeWins(referrals.flatMap((referral) => referral.wins))}
        >
          {referrals.map(({ contact: { id, name, tier }, wins: referredWins }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={describeWins(referredWins)}
              numberOfLines={2}
              leading={<Avatar name={name} tier={tier} size={38} />}
              hasChevron
              onPress={() => onOpenContact(id)}
            />
          ))}
        </SummaryGroup>
      )}
      <View style={styles.actions}>
        <Button label="Log a win" variant="text" icon={Plus} onPress={() => setOpenSheet('win')} />
        {!referrer && (
          <Button label="Referred by" variant="text" icon={UserPlus} onPress={openPicker} />
        )}
      </View>
      <WinFormSheet contactId={contact.id} isVisible={openSheet === 'win'} onClose={closeSheet} />
      {openSheet === 'referrer' && (
        <ContactPickerSheet
          title={`Who referred ${getFirstName(contact.name)}?`}
          excludedId={contact.id}
          onPick={({ id }) => saveReferrer(id)}
          onClose={closeSheet}
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
})
