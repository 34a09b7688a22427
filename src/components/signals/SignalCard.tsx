import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Quote from 'lucide-react-native/icons/quote'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Avatar } from '@/components/shared/content/Avatar'
import { Card } from '@/components/shared/content/Card'
import { Icon } from '@/components/shared/content/Icon'
import { Notice } from '@/components/shared/feedback/Notice'
import { SIGNAL_ICONS, SIGNAL_TYPE_LABELS } from '@/constants/signalKinds'
import { layout, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import type { SignalWithContact } from '@/types/signals'
import { TIER_LABELS } from '@/utils/contacts/cadence'
import { formatPosition } from '@/utils/contacts/contactLabels'
import { joinPresent } from '@/utils/text'
import { formatRelativeDate, toCalendarDate } from '@/utils/time/dates'

type SignalCardProps = {
  signal: SignalWithContact
  /** Beside the detail pane, pressing selects the card, and the selected one has a Draft button. */
  isSelected: boolean
  onPress: () => void
  onDraft: () => void
  onDismiss: () => void
}

export function SignalCard({ signal, isSelected, onPress, onDraft, onDismiss }: SignalCardProps) {
  const { colors } = useTheme()
  const date = formatRelativeDate(toCalendarDate(signal.detectedAt, useTimezone()), useToday())
  const position = formatPosition({ title: signal.contactTitle, company: signal.contactCompany })

  return (
    <Card isPadded={false} style={isSelected && { borderColor: colors.signal }}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <View style={styles.heading}>
          <Avatar name={signal.contactName} tier={signal.contactTier} />
          <View style={styles.titles}>
            <AppText variant="row" numberOfLines={2}>
              {signal.contactName}
            </AppText>
            <AppText variant="secondary">
              {joinPresent([TIER_LABELS[signal.contactTier], position], ' · ')}
            </AppText>
            <View style={styles.details}>
              {!signal.read && (
                <View
                  role="img"
                  aria-label="Unread"
                  style={[styles.dot, { backgroundColor: colors.signal }]}
                />
              )}
              <AppText variant="secondary" style={styles.detailText}>
                {`${SIGNAL_TYPE_LABELS[signal.type]} · ${date}`}
              </AppText>
            </View>
          </View>
        </View>
        <Notice
          icon={SIGNAL_ICONS[signal.kind]}
          color={signal.read ? undefined : 'signal'}
          text={signal.summary}
        />
        <View style={styles.opener}>
          <Icon icon={Quote} size={17} color="textSecondary" />
          <AppText variant="secondary" style={styles.openerText}>
            {signal.opener}
          </AppText>
          {!isSelected && <Icon icon={ArrowRight} size={17} color="accentText" />}
        </View>
      </Touchable>
      {isSelected && (
        <Button label="Draft a message" hasArrow onPress={onDraft} style={styles.draftButton} />
      )}
      <View style={styles.dismiss}>
        <IconButton
          icon={X}
          label={`Dismiss signal about ${signal.contactName}`}
          variant="plain"
          onPress={onDismiss}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: 14 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: layout.touchTarget - spacing.sm,
  },
  titles: { flex: 1, gap: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailText: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: 4 },
  opener: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.md, paddingRight: 2 },
  openerText: { flex: 1 },
  draftButton: { margin: 14, marginTop: 0 },
  dismiss: { position: 'absolute', top: spacing.md, right: 2 },
})
