import { StyleSheet } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { CheckMark } from '@/components/shared/content/CheckMark'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { setFollowUpDone } from '@/services/contacts/followUps'
import type { FollowUp } from '@/types/contacts'

export type DoneCheckboxProps = {
  followUp: FollowUp
  /** From `useDoubleTapGuard`, in a list that a completed follow-up leaves. */
  guardToggle?: (toggle: () => void) => void
}

/** Completes or reopens a follow-up, with Undo. */
export function DoneCheckbox({ followUp, guardToggle }: DoneCheckboxProps) {
  const { text, done } = followUp
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()

  function toggleDone() {
    const message = done ? 'Follow-up reopened' : 'Follow-up done'
    void writeWithUndo(setFollowUpDone(account, followUp.id, !done), message)
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Done: ${text}`}
      aria-checked={done}
      onPress={guardToggle ? () => guardToggle(toggleDone) : toggleDone}
      style={styles.checkbox}
    >
      <CheckMark isChecked={done} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  checkbox: { width: 48, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
})
