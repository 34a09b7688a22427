import { useRef, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { Skeleton } from '@/components/shared/feedback/Skeleton'
import { fonts, layout, spacing, typography } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import type { DraftText, EditableDraft } from '@/types/drafts'
import { MAX_LENGTHS } from '@/constants/fieldLimits'

const MIN_BODY_HEIGHT = 140
const SKELETON_LINE_WIDTHS = ['30%', '100%', '92%', '55%', '24%'] as const

type DraftEditorCardProps = { draft: EditableDraft; onChange: (text: Partial<DraftText>) => void }

export function DraftEditorCard({ draft, onChange }: DraftEditorCardProps) {
  const { colors, isDark } = useTheme()
  const bodyInput = useRef<TextInput>(null)
  // A browser's text area does not grow with its text as a phone's does.
  const [bodyHeight, setBodyHeight] = useState(0)
  const [isFocused, setIsFocused] = useState(false)
  const inputProps = {
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: 2,
    cursorColor: colors.accentText,
    selectionColor: colors.primary,
    placeholderTextColor: colors.textSecondary,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  } as const
  const inputStyle = [styles.input, { color: colors.textPrimary }]

  return (
    <Card isPadded={false} style={[styles.card, isFocused && { borderColor: colors.textPrimary }]}>
      {draft.channel === 'email' && (
        <View style={[styles.subjectRow, { borderColor: colors.outline }]}>
          <AppText variant="secondary" aria-hidden>
            Subject
          </AppText>
          <TextInput
            {...inputProps}
            aria-label="Subject"
            value={draft.subject}
            onChangeText={(subject) => onChange({ subject })}
            maxLength={MAX_LENGTHS.draftSubject}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyInput.current?.focus()}
            style={[inputStyle, styles.subject]}
          />
        </View>
      )}
      <View style={styles.bodyArea}>
        <TextInput
          {...inputProps}
          ref={bodyInput}
          aria-label="Message"
          placeholder="Write your message"
          value={draft.body}
          onChangeText={(body) => onChange({ body })}
          onContentSizeChange={({ nativeEvent }) => setBodyHeight(nativeEvent.contentSize.height)}
          maxLength={MAX_LENGTHS.draftBody}
          multiline
          scrollEnabled={false}
          textAlignVertical="top"
          style={[inputStyle, styles.body, { minHeight: Math.max(MIN_BODY_HEIGHT, bodyHeight) }]}
        />
      </View>
    </Card>
  )
}

export function DraftEditorSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label="Writing your draft" style={styles.skeleton}>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  skeleton: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.xl },
  subjectRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
  },
  // The card's border shows the focus.
  input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  subject: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    fontFamily: fonts.semibold,
    fontSize: typography.body.fontSize,
  },
  bodyArea: { flexGrow: 1, padding: spacing.lg },
  body: { ...typography.input, flexGrow: 1 },
})
