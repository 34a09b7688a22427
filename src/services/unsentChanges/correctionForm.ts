import { z } from 'zod'

import type { ChangedValue } from './describeChange'

/** Blank text gives null, or an empty list. */
function createFieldSchema(value: ChangedValue, phoneRegion: string) {
  const { input } = value
  return z.string().transform((text, context) => {
    // An untouched value is already in its stored form, which its parser may not read.
    const parser = text === value.text && !value.isRefused ? undefined : value.parser
    const lines = (input === 'list' ? text.split('\n') : [text]).flatMap(
      (line) => line.trim() || [],
    )
    const values = lines.map((line) => (parser ? parser.parse(line, phoneRegion) : line))
    if (parser && values.includes(null))
      context.addIssue({ code: 'custom', message: parser.message })
    return input === 'list' ? values : (values[0] ?? null)
  })
}

/** Turns the text typed for each of `values` into the value to send. */
export function createCorrectionSchema(values: ChangedValue[], phoneRegion: string) {
  const entries = values.map(
    (value) => [value.field, createFieldSchema(value, phoneRegion)] as const,
  )
  return z.object(Object.fromEntries(entries))
}
