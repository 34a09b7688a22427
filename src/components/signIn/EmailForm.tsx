import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { Button } from '@/components/shared/buttons/Button'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { useServices } from '@/hooks/session/useServices'
import { hasErrorCode } from '@/services/api/ApiError'
import { type BackupCodeReason, getBackupCodeReason } from '@/services/session/signInCodes'
import { parseEmail } from '@/utils/contacts/addresses'
import { getErrorMessage } from '@/utils/getErrorMessage'

const emailFormSchema = z.object({
  email: z
    .string()
    .transform(parseEmail)
    .pipe(z.string('Enter an email address, like jo@example.com')),
})

// A rate limit without a backup code is the client's, which anyone on the same network can use up.
const CLIENT_LIMIT_MESSAGE =
  'Too many codes were requested from this network. Try another, such as mobile data, or wait 10 minutes.'

function describeError(error: unknown): string {
  return hasErrorCode(error, 'rate_limited') ? CLIENT_LIMIT_MESSAGE : getErrorMessage(error)
}

type EmailFormProps = {
  initialEmail: string
  onCodeAvailable: (email: string, backupCodeReason?: BackupCodeReason) => void
}

export function EmailForm({ initialEmail, onCodeAvailable }: EmailFormProps) {
  const { session } = useServices()
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  })

  const requestCode = handleSubmit(async ({ email }) => {
    try {
      const { isBackupCodeRequired } = await session.requestCode(email)
      onCodeAvailable(email, isBackupCodeRequired ? 'guessingBlocked' : undefined)
    } catch (error) {
      const reason = getBackupCodeReason(error)
      if (reason) onCodeAvailable(email, reason)
      else setError('email', { message: describeError(error) })
    }
  })

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@company.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={() => {
          if (!formState.isSubmitting) void requestCode()
        }}
      />
      <Button label="Send code" hasArrow isLoading={formState.isSubmitting} onPress={requestCode} />
    </>
  )
}
