import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { spacing } from '@/constants/theme'
import type { DraftEditor } from '@/hooks/drafts/useDraftEditor'
import type { DraftSending } from '@/hooks/drafts/useDraftSending'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import type { DraftChannel } from '@/types/drafts'

import { SendErrorNotice } from './DraftNotices'

const SEND_LABELS: Record<DraftChannel, string> = {
  email: 'Send',
  sms: 'Send',
  whatsapp: 'Send',
  linkedin: 'Copy and open',
  copy: 'Copy to send',
}

type DraftFooterProps = { editor: DraftEditor; sending: DraftSending }

/** One row at every width, because it takes room from the text while the keyboard is open. */
export function DraftFooter({ editor, sending }: DraftFooterProps) {
  const { draft, isGenerating } = editor
  const { isCompact } = useBreakpoint()
  const regenerationProps = {
    label: 'Regenerate',
    icon: RefreshCw,
    onPress: () => editor.rewriteDraft(),
  }

  async function sendDraft(channel: DraftChannel) {
    editor.holdForSending()
    if (!(await sending.startSending(channel))) editor.cancelSending()
  }

  return (
    <>
      {sending.failedChannel === draft.channel && (
        <SendErrorNotice channel={draft.channel} onCopy={() => sendDraft('copy')} />
      )}
      <View style={styles.actions}>
        {isCompact ? (
          <IconButton {...regenerationProps} isDisabled={isGenerating} style={styles.iconButton} />
        ) : (
          <Button
            {...regenerationProps}
            variant="secondary"
            size="large"
            isLoading={isGenerating}
          />
        )}
        <Button
          label={SEND_LABELS[draft.channel]}
          hasArrow
          isDisabled={isGenerating || draft.body.trim() === ''}
          onPress={() => sendDraft(draft.channel)}
          style={styles.sendButton}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  iconButton: { width: 48, height: 48 },
  sendButton: { flex: 1 },
})
