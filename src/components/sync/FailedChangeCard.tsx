import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { Notice } from '@/components/shared/feedback/Notice'
import type { ChangeDescription } from '@/services/sync/describeChange'
import { formatCount, joinPresent } from '@/utils/text'

type FailedChangeCardProps = {
  description: ChangeDescription
  dependentCount?: number
  restoreLabel: string
  /** Omitted when the change cannot succeed any more. */
  onRestore?: () => void
  onDiscard: () => void
}

export function FailedChangeCard(props: FailedChangeCardProps) {
  const { description, dependentCount = 0, restoreLabel, onRestore, onDiscard } = props
  const { title, subject, enteredText, failureReason } = description
  const changeName = joinPresent([title, subject], ', ')

  return (
    <Card>
      <View>
        <AppText variant="row">{title}</AppText>
        {subject ? <AppText variant="secondary">{subject}</AppText> : null}
      </View>
      {enteredText ? <AppText selectable>{enteredText}</AppText> : null}
      {dependentCount > 0 && (
        <AppText variant="secondary">With {formatCount(dependentCount, 'related change')}</AppText>
      )}
      {failureReason ? <Notice icon={CircleAlert} color="tierWarm" text={failureReason} /> : null}
      <ButtonRow>
        {onRestore && (
          <Button
            label={restoreLabel}
            accessibilityLabel={`${restoreLabel}: ${changeName}`}
            onPress={onRestore}
          />
        )}
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${changeName}`}
          variant="secondary"
          onPress={onDiscard}
        />
      </ButtonRow>
    </Card>
  )
}
