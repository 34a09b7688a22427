import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { TextField } from '@/components/shared/fields/TextField'
import { CODE_FORMATS, type CodeKind } from '@/components/signIn/codeFormats'
import { fonts } from '@/constants/theme'
import { useServices } from '@/hooks/session/useServices'
import {
  type BackupCodeReason,
  getBackupCodeReason,
  getRetryDelayMinutes,
} from '@/services/session/signInCodes'
import { getErrorMessage } from '@/utils/getErrorMessage'

function describeError(error: unknown): string {
  const delayMinutes = getRetryDelayMinutes(error)
  return delayMinutes ? `We can send another email in ${delayMinutes} min.` : getErrorMessage(error)
}

type CodeFormProps = {
  email: string
  kind: CodeKind
  /** Hides the switch to the other kind of code. */
  isKindRequired: boolean
  onChangeKind: (kind: CodeKind, reason?: BackupCodeReason) => void
  onChangeEmail: () => void
}

export function CodeForm(props: CodeFormProps) {
  const { email, kind, isKindRequired, onChangeKind, onChangeEmail } = props
  const { session, getDeviceLocale } = useServices()
  const format = CODE_FORMATS[kind]
  const isBackup = kind === 'backup'
  const [code, setCode] = useState('')
  const [errorMessage, setErrorMessage] = useState<string>()
  const errorHandlers = {
    onMutate: () => setErrorMessage(undefined),
    onError: (error: unknown) => {
      const reason = getBackupCodeReason(error)
      if (reason && !isBackup) onChangeKind('backup', reason)
      else setErrorMessage(describeError(error))
    },
  }
  const signIn = useMutation({
    mutationFn: (enteredCode: string) =>
      session.signInWithCode({ email, code: enteredCode, ...getDeviceLocale() }),
    ...errorHandlers,
  })
  const resendCode = useMutation({
    mutationFn: () => session.requestCode(email),
    onSuccess: ({ isBackupCodeRequired }) => {
      setCode('')
      if (isBackupCodeRequired) onChangeKind('backup', 'guessingBlocked')
    },
    ...errorHandlers,
  })

  function submitCode(enteredCode: string) {
    if (enteredCode.length < format.length) setErrorMessage(format.incompleteMessage)
    else if (!signIn.isPending) signIn.mutate(enteredCode)
  }

  function changeCode(text: string) {
    const formattedCode = format.formatCode(text)
    if (formattedCode === code) return
    setCode(formattedCode)
    setErrorMessage(undefined)
    if (formattedCode.length === format.length) submitCode(formattedCode)
  }

  return (
    <>
      <TextField
        label={format.label}
        placeholder={format.placeholder}
        value={code}
        onChangeText={changeCode}
        error={errorMessage}
        hint={resendCode.isSuccess ? 'A new code is on its way.' : undefined}
        autoFocus
        autoCapitalize="characters"
        autoComplete={isBackup ? 'off' : 'one-time-code'}
        autoCorrect={false}
        inputMode={isBackup ? 'text' : 'numeric'}
        onSubmitEditing={() => submitCode(code)}
        contentStyle={[styles.code, isBackup ? styles.backupCode : styles.sixDigitCode]}
      />
      <Button
        label="Continue"
        hasArrow
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <ButtonRow>
        <Button
          label="Send a new code"
          variant="quiet"
          isLoading={resendCode.isPending}
          onPress={resendCode.mutate}
        />
        <Button label="Change email" variant="quiet" onPress={onChangeEmail} />
        {!isKindRequired && (
          <Button
            label={isBackup ? 'Use the 6-digit code' : 'Use a backup code'}
            variant="quiet"
            onPress={() => onChangeKind(isBackup ? 'sixDigit' : 'backup')}
          />
        )}
      </ButtonRow>
    </>
  )
}

const styles = StyleSheet.create({
  code: { minHeight: 56, fontFamily: fonts.mono, textAlign: 'center' },
  sixDigitCode: { fontSize: 26, letterSpacing: 10 },
  backupCode: { fontSize: 18, letterSpacing: 1 },
})
