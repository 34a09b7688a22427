import { z } from 'zod'

import { formatNumber } from '@/utils/text'

/** A form's text field: trimmed, and at most `maxLength` characters long. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`)
}
