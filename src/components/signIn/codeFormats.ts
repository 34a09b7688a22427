export type CodeKind = 'sixDigit' | 'backup'

type CodeFormat = {
  label: string
  placeholder?: string
  /** The length of a complete, formatted code. */
  length: number
  incompleteMessage: string
  /** A pasted code may carry spaces, so this limits the length, and maxLength does not. */
  formatCode: (text: string) => string
}

function formatBackupCode(text: string): string {
  const characters = text.replace(/[^0-9a-z]/gi, '').toUpperCase()
  return (characters.slice(0, 16).match(/.{1,4}/g) ?? []).join('-')
}

export const CODE_FORMATS: Record<CodeKind, CodeFormat> = {
  sixDigit: {
    label: '6-digit code',
    length: 6,
    incompleteMessage: 'Enter all 6 digits',
    formatCode: (text) => text.replace(/\D/g, '').slice(0, 6),
  },
  backup: {
    label: 'Backup code',
    placeholder: 'XXXX-XXXX-XXXX-XXXX',
    length: 19,
    incompleteMessage: 'Enter all 16 letters and digits',
    formatCode: formatBackupCode,
  },
}
