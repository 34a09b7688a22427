import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FollowUpRow } from '@/components/contacts/FollowUpRow'
import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { spacing } from '@/constants/theme'
import type { FollowUp } from '@/types/contacts'

import { FollowUpFormSheet } from './FollowUpFormSheet'

type FollowUpsSectionProps = { contactId: string; followUps: FollowUp[] }

export function FollowUpsSection({ contactId, followUps }: FollowUpsSectionProps) {
  const [form, setForm] = useState<{ isVisible: boolean; followUp?: FollowUp }>({
    isVisible: false,
  })
  const [showsDone, setShowsDone] = useState(false)
  const openFollowUps = followUps.filter(({ done }) => !done)
  const doneFollowUps = followUps.filter(({ done }) => done)
  const visibleFollowUps = showsDone ? [...openFollowUps, ...doneFollowUps] : openFollowUps

  return (
    <Section label="Follow-ups">
      {visibleFollowUps.length > 0 && (
        <RowGroup>
          {visibleFollowUps.map((followUp) => (
            <FollowUpRow
              key={followUp.id}
              followUp={followUp}
              onPress={() => setForm({ isVisible: true, followUp })}
            />
          ))}
        </RowGroup>
      )}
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
        contactId={contactId}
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
