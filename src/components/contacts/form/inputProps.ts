import type { TextInputProps } from 'react-native'

import type { ValueType } from '@/services/contacts/contactFields'

const PROPER_NOUN_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const
const ADDRESS_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const

const INPUT_PROPS = {
  name: PROPER_NOUN_INPUT,
  place: PROPER_NOUN_INPUT,
  paragraph: { multiline: true, submitBehavior: 'newline', returnKeyType: 'default' },
  email: { ...ADDRESS_INPUT, keyboardType: 'email-address' },
  phone: { keyboardType: 'phone-pad' },
  url: { ...ADDRESS_INPUT, keyboardType: 'url' },
  date: {},
} as const satisfies Record<ValueType, TextInputProps>

/** Autofill is off: it would offer the user's own details. */
export function getInputProps(type: ValueType) {
  return { autoComplete: 'off', ...INPUT_PROPS[type] } as const
}
