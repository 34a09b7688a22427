import { z } from 'zod'

export const calendarAddressFormSchema = z.object({
  url: z
    .string()
    .trim()
    .min(1, "Paste your calendar's address")
    .refine((url) => !/^http:/i.test(url), 'Use the secure https:// address')
    .regex(/^(https|webcals?):\/\/\S+$/i, 'The address starts with https:// or webcal://'),
})

export type CalendarAddressValues = z.infer<typeof calendarAddressFormSchema>
