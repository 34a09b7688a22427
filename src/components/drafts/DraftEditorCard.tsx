import { type ReactNode, useRef, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { Skeleton } from '@/components/shared/feedback/Skeleton'
import { MAX_LENGTHS } from '@/constants/fieldLimits'
import { fonts, layout, spacing, typography } from '@/constants/theme'
import type { DraftEditor } from '@/hooks/drafts/useDraftEditor'
import { useTheme } from '@/hooks/shared/useTheme'
import type { DraftText, EditableDraft } from '@/types/drafts'

import { DraftChannelPicker } from './DraftChannelPicker'

const MIN_BODY_HEIGHT = 140
const SKELETON_LINE_WIDTHS = ['30%', '100%', '92%', '55%', '24%'] as const

type DraftFieldsProps = {
  draft: EditableDraft
  /** The text stays while its replacement is written, so that the chips below it do not move. */
  isRewriting: boolean
  onChange: (text: Partial<DraftText>) => void
  onFocusChange: (isFocused: boolean) => void
}

function DraftFields({ draft, isRewriting, onChange, onFocusChange }: DraftFieldsProps) {
  const { colors, isDark } = useTheme()
  const bodyInput = useRef<TextInput>(null)
  // A browser's text area does not grow with its text as a phone's does.
  const [bodyHeight, setBodyHeight] = useState(0)
  const inputProps = {
    readOnly: isRewriting,
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: 2,
    cursorColor: colors.accentText,
    selectionColor: colors.primary,
    placeholderTextColor: colors.textSecondary,
    onFocus: () => onFocusChange(true),
    onBlur: () => onFocusChange(false),
  } as const
  const inputStyle = [
    styles.input,
    { color: isRewriting ? colors.textSecondary : colors.textPrimary },
  ]

  return (
    <>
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
    </>
  )
}

function SkeletonLines() {
  return (
    <View accessible role="progressbar" aria-label="Writing your draft" style={styles.skeleton}>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </View>
  )
}

/** `notice` is about the channel, and goes between it and the text. */
export function DraftEditorCard({ editor, notice }: { editor: DraftEditor; notice: ReactNode }) {
  const { draft, isGenerating } = editor
  const { colors } = useTheme()
  const [focusedDraftId, setFocusedDraftId] = useState<string | null>(null)
  const isFocused = focusedDraftId === draft.id

  return (
    <Card isPadded={false} style={[styles.card, isFocused && { borderColor: colors.textPrimary }]}>
      <DraftChannelPicker value={draft.channel} onChange={editor.selectChannel} />
      {notice}
      {isGenerating && !draft.isGenerated ? (
        <SkeletonLines />
      ) : (
        <DraftFields
          key={draft.id}
          draft={draft}
          isRewriting={isGenerating}
          onChange={editor.editText}
          onFocusChange={(hasFocus) => setFocusedDraftId(hasFocus ? draft.id : null)}
        />
      )}
    </Card>
  )
}

export function DraftEditorSkeleton() {
  return (
    <Card isPadded={false} style={styles.card}>
      <SkeletonLines />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  skeleton: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingVertical: spacing.xl },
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
