import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { Notice } from '@/components/shared/feedback/Notice'
import { spacing } from '@/constants/theme'
import { useServices } from '@/hooks/session/useServices'
import { useConfirm } from '@/hooks/shared/useConfirm'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { type ChangeDescription, formatTypedText } from '@/services/unsentChanges/describeChange'
import { joinPresent } from '@/utils/text'

type ChangeAction = { label: string; isLoading?: boolean; onPress: () => void }

type ChangeCardProps = {
  description: ChangeDescription
  /** The ways to keep the change. The first is the primary one. */
  actions: (ChangeAction | false)[]
  onDiscard: () => Promise<void>
  /** Shown below the values. */
  children?: ReactNode
}

export const PERMANENT_DISCARD_CONFIRMATION = {
  message: "You can't bring it back afterwards.",
  confirmLabel: 'Discard',
  isDestructive: true,
}

export function ChangeCard({ description, actions, onDiscard, children }: ChangeCardProps) {
  const { title, subject, values, failureReason } = description
  const { copyText } = useServices()
  const { showSnackbar, showError } = useSnackbar()
  const confirm = useConfirm()
  const changeName = joinPresent([title, subject], ', ')
  const typedText = formatTypedText(values)

  async function confirmDiscard() {
    if (await confirm({ ...PERMANENT_DISCARD_CONFIRMATION, title: 'Discard this change?' })) {
      await onDiscard().catch(showError)
    }
  }

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText variant="row">{title}</AppText>
          {subject ? <AppText variant="secondary">{subject}</AppText> : null}
        </View>
        {typedText !== '' && (
          <IconButton
            icon={Copy}
            label={`Copy text: ${changeName}`}
            variant="plain"
            onPress={() => copyText(typedText).then(() => showSnackbar('Copied'), showError)}
            style={styles.copyButton}
          />
        )}
      </View>
      {values.length > 0 && (
        <View style={styles.values}>
          {values.map(({ field, label, text, isRefused, replacedText }) => (
            <View key={field}>
              <AppText selectable color={isRefused ? 'error' : undefined}>
                {`${label}: ${text || 'cleared'}`}
              </AppText>
              {replacedText ? (
                <AppText
                  variant="secondary"
                  selectable
                >{`Restore replaces: ${replacedText}`}</AppText>
              ) : null}
            </View>
          ))}
        </View>
      )}
      {children}
      {failureReason ? <Notice icon={CircleAlert} color="tierWarm" text={failureReason} /> : null}
      <ButtonRow>
        {actions
          .filter((action) => action !== false)
          .map(({ label, isLoading, onPress }, index) => (
            <Button
              key={label}
              label={label}
              accessibilityLabel={`${label}: ${changeName}`}
              variant={index === 0 ? 'primary' : 'secondary'}
              isLoading={isLoading}
              onPress={onPress}
            />
          ))}
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${changeName}`}
          variant="secondary"
          onPress={confirmDiscard}
        />
      </ButtonRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
  copyButton: { marginTop: -spacing.sm, marginRight: -spacing.sm, marginBottom: -spacing.md },
  values: { gap: spacing.xs },
})
