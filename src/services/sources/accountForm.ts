import { z } from 'zod'

import { zAccountCredentialsWritable } from '@/types/generated/zod.gen'

const { shape } = zAccountCredentialsWritable

export const accountFormSchema = z.object({
  server: z
    .string()
    .trim()
    .min(1, "Enter the server's address")
    .refine((server) => !/^http:/i.test(server), 'Use the secure https:// address')
    .regex(/^(https:\/\/)?[^\s/@:]+(:\d{1,5})?(\/\S*)?$/i, 'Enter an address like example.com')
    .pipe(shape.server),
  username: z.string().trim().min(1, 'Enter the name you sign in with').pipe(shape.username),
  password: z.string().min(1, 'Enter your app password').pipe(shape.password),
})

export type AccountFormValues = z.infer<typeof accountFormSchema>
