import { TextField } from '@/components/shared/fields/TextField'
import { MAX_LENGTHS } from '@/constants/fieldLimits'

type NameFieldProps = { value: string; onChange: (name: string) => void; onSave: () => void }

export function NameField({ value, onChange, onSave }: NameFieldProps) {
  return (
    <TextField
      label="Your name"
      hint="Your drafts are signed with it."
      value={value}
      maxLength={MAX_LENGTHS.displayName}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={onChange}
      onBlur={onSave}
    />
  )
}
