import { useState } from 'react'

import { Sheet } from '@/components/shared/overlays/Sheet'
import { CodeForm } from '@/components/signIn/CodeForm'
import type { CodeKind } from '@/components/signIn/codeFormats'
import { EmailForm } from '@/components/signIn/EmailForm'
import type { BackupCodeReason } from '@/services/session/signInCodes'

type Step = { name: 'email' | CodeKind; reason?: BackupCodeReason }

const TITLES: Record<Step['name'], string> = {
  email: "What's your email?",
  sixDigit: 'Check your email',
  backup: 'Use a backup code',
}

function getSubtitle({ name, reason }: Step, email: string): string {
  if (name === 'email') return "We'll send you a code. There's no password."
  if (name === 'sixDigit') return `We sent a 6-digit code to ${email}. It works for 10 minutes.`
  if (reason === 'mailLimited') {
    return `We've already sent ${email} several emails. Enter the backup code from any of them in the last 24 hours.`
  }
  const instruction = `Enter the backup code from the email we sent to ${email}.`
  return reason === 'guessingBlocked'
    ? `After too many wrong tries, 6-digit codes are paused to keep you safe. ${instruction}`
    : `${instruction} It works for 24 hours.`
}

type SignInSheetProps = { isVisible: boolean; onClose: () => void }

export function SignInSheet({ isVisible, onClose }: SignInSheetProps) {
  const [email, setEmail] = useState('')
  const [step, setStep] = useState<Step>({ name: 'email' })

  return (
    <Sheet
      isVisible={isVisible}
      title={TITLES[step.name]}
      subtitle={getSubtitle(step, email)}
      onClose={onClose}
    >
      {step.name === 'email' ? (
        <EmailForm
          initialEmail={email}
          onCodeAvailable={(enteredEmail, reason) => {
            setEmail(enteredEmail)
            setStep({ name: reason ? 'backup' : 'sixDigit', reason })
          }}
        />
      ) : (
        <CodeForm
          key={step.name}
          email={email}
          kind={step.name}
          isKindRequired={step.reason === 'guessingBlocked'}
          onChangeKind={(name, reason) => setStep({ name, reason })}
          onChangeEmail={() => setStep({ name: 'email' })}
        />
      )}
    </Sheet>
  )
}
