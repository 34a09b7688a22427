import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { TextField } from '@/components/shared/fields/TextField'
import { fonts } from '@/constants/theme'
import { useServices } from '@/hooks/session/useServices'
import { getErrorMessage } from '@/utils/getErrorMessage'

const CODE_LENGTH = 6

type CodeFormProps = { email: string; onChangeEmail: () => void }

export function CodeForm({ email, onChangeEmail }: CodeFormProps) {
  const { session, getDeviceLocale } = useServices()
  const [code, setCode] = useState('')
  const [errorMessage, setErrorMessage] = useState<string>()
  const errorHandlers = {
    onMutate: () => setErrorMessage(undefined),
    onError: (error: unknown) => setErrorMessage(getErrorMessage(error)),
  }
  const signIn = useMutation({
    mutationFn: (enteredCode: string) =>
      session.signInWithCode({ email, code: enteredCode, ...getDeviceLocale() }),
    ...errorHandlers,
  })
  const resendCode = useMutation({
    mutationFn: () => session.requestCode(email),
    onSuccess: () => setCode(''),
    ...errorHandlers,
  })

  function submitCode(enteredCode: string) {
    if (enteredCode.length < CODE_LENGTH) setErrorMessage('Enter all 6 digits')
    else if (!signIn.isPending) signIn.mutate(enteredCode)
  }

  function changeCode(text: string) {
    // A pasted code may carry spaces, so the length is limited here and not by maxLength.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    if (digits === code) return
    setCode(digits)
    setErrorMessage(undefined)
    if (digits.length === CODE_LENGTH) submitCode(digits)
  }

  return (
    <>
      <TextField
        label="6-digit code"
        value={code}
        onChangeText={changeCode}
        error={errorMessage}
        hint={resendCode.isSuccess ? 'A new code is on its way.' : undefined}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onSubmitEditing={() => submitCode(code)}
        contentStyle={styles.code}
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
      </ButtonRow>
    </>
  )
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontFamily: fonts.mono,
    fontSize: 26,
    letterSpacing: 10,
    textAlign: 'center',
  },
})
