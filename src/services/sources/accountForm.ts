import { z } from 'zod'

import { ACCOUNT_GUIDES, type AccountProvider } from '@/constants/accountProviders'
import { zAccountCredentialsWritable } from '@/types/generated/zod.gen'
import type { AccountKind } from '@/types/sources'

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

/** Returns the preset of `server`, or else the last provider, whose form takes any server. */
export function findProvider(kind: AccountKind, server: string): AccountProvider | undefined {
  const { providers } = ACCOUNT_GUIDES[kind]
  return providers.find((provider) => provider.server === server) ?? providers.at(-1)
}
