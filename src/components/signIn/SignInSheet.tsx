import { useState } from 'react'

import { Sheet } from '@/components/shared/overlays/Sheet'
import { CodeForm } from '@/components/signIn/CodeForm'
import { EmailForm } from '@/components/signIn/EmailForm'

type SignInSheetProps = { isVisible: boolean; onClose: () => void }

export function SignInSheet({ isVisible, onClose }: SignInSheetProps) {
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)

  return (
    <Sheet
      isVisible={isVisible}
      title={isCodeSent ? 'Check your email' : "What's your email?"}
      subtitle={
        isCodeSent
          ? `We sent a 6-digit code to ${email}. It works for 10 minutes.`
          : "We'll send you a code. There's no password."
      }
      onClose={onClose}
    >
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(sentEmail) => {
            setEmail(sentEmail)
            setIsCodeSent(true)
          }}
        />
      )}
    </Sheet>
  )
}
