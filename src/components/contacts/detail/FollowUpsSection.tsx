import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FollowUpRow } from '@/components/contacts/FollowUpRow'
import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { SectionLabel } from '@/components/shared/content/SectionLabel'
import { spacing } from '@/constants/theme'
import type { Contact, FollowUp } from '@/types/contacts'
import { getFirstName } from '@/utils/text'

import { FollowUpFormSheet } from './FollowUpFormSheet'

type FollowUpsSectionProps = { contact: Contact; followUps: FollowUp[] }

export function FollowUpsSection({ contact, followUps }: FollowUpsSectionProps) {
  const [form, setForm] = useState<{ isVisible: boolean; followUp?: FollowUp }>({
    isVisible: false,
  })
  const [showsDone, setShowsDone] = useState(false)
  const openFollowUps = followUps.filter(({ done }) => !done)
  const doneFollowUps = followUps.filter(({ done }) => done)
  const visibleFollowUps = showsDone ? [...openFollowUps, ...doneFollowUps] : openFollowUps
  const userFollowUps = visibleFollowUps.filter(({ owner }) => owner === 'user')
  const contactFollowUps = visibleFollowUps.filter(({ owner }) => owner === 'contact')
  const waitingLabel = `Waiting on ${getFirstName(contact.name)}`
  const hasBothOwners = userFollowUps.length > 0 && contactFollowUps.length > 0
  const firstLabel = userFollowUps.length > 0 ? 'You owe' : waitingLabel

  function renderRows(rows: FollowUp[]) {
    if (rows.length === 0) return null
    return (
      <RowGroup>
        {rows.map((followUp) => (
          <FollowUpRow
            key={followUp.id}
            followUp={followUp}
            onPress={() => setForm({ isVisible: true, followUp })}
          />
        ))}
      </RowGroup>
    )
  }

  return (
    <Section label={contactFollowUps.length > 0 ? firstLabel : 'Follow-ups'}>
      {renderRows(userFollowUps)}
      {hasBothOwners && <SectionLabel>{waitingLabel}</SectionLabel>}
      {renderRows(contactFollowUps)}
      <View style={styles.actions}>
        <Button
          label="Add a follow-up"
          variant="text"
          icon={Plus}
          onPress={() => setForm({ isVisible: true })}
        />
        {doneFollowUps.length > 0 && (
          <Button
            label={showsDone ? 'Hide done' : `Show ${doneFollowUps.length} done`}
            variant="quiet"
            onPress={() => setShowsDone(!showsDone)}
          />
        )}
      </View>
      <FollowUpFormSheet
        {...form}
        contactId={contact.id}
        onClose={() => setForm({ ...form, isVisible: false })}
      />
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
