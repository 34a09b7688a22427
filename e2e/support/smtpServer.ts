import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

import { waitUntil } from './waitUntil'

export type SmtpServer = {
  url: string
  /** Waits for the next sign-in code that is mailed to `email`. */
  takeSignInCode: (email: string) => Promise<string>
  /** Waits for the next email to `email`, and returns its backup code. */
  takeBackupCode: (email: string) => Promise<string>
  stop: () => Promise<void>
}

export async function startSmtpServer(): Promise<SmtpServer> {
  const messagesByRecipient = new Map<string, string>()
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const message = await text(stream)
      envelope.rcptTo.forEach(({ address }) => messagesByRecipient.set(address, message))
      acknowledge()
    },
  })
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  async function takeCode(email: string, pattern: RegExp): Promise<string> {
    const code = await waitUntil(
      `a code reaches ${email}`,
      () => messagesByRecipient.get(email)?.match(pattern)?.[1],
    )
    messagesByRecipient.delete(email)
    return code
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    takeSignInCode: (email) => takeCode(email, /^Subject: .*\b(\d{6})\b/m),
    takeBackupCode: (email) => takeCode(email, /^(\w{4}(?:-\w{4}){3})$/m),
    stop: () => new Promise((resolve) => server.close(resolve)),
  }
}
