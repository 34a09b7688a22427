import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

import { waitUntil } from './waitUntil'

export type SmtpServer = {
  url: string
  /** Waits for the next sign-in code that is mailed to `email`. */
  takeSignInCode: (email: string) => Promise<string>
  stop: () => Promise<void>
}

export async function startSmtpServer(): Promise<SmtpServer> {
  const codesByRecipient = new Map<string, string>()
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const code = (await text(stream)).match(/^Subject: .*\b(\d{6})\b/m)?.[1]
      if (code) envelope.rcptTo.forEach(({ address }) => codesByRecipient.set(address, code))
      acknowledge()
    },
  })
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    async takeSignInCode(email) {
      const code = await waitUntil(`a code reaches ${email}`, () => codesByRecipient.get(email))
      codesByRecipient.delete(email)
      return code
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  }
}
