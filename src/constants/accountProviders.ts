import type { AccountKind, FileOrigin } from '@/types/sources'

export type AccountProvider = {
  name: string
  /** Without it the user enters the server. */
  server?: string
  serverPlaceholder?: string
  usernameLabel: string
  passwordHelp: string
  passwordUrl?: string
}

type AccountGuide = {
  title: string
  consent: { read: string; kept?: string; neverRead: string; refresh: string }
  providers: AccountProvider[]
  fileOrigins: FileOrigin[]
}

const ICLOUD = {
  name: 'iCloud',
  passwordHelp: 'In your Apple Account, open Sign-In and Security, then App-Specific Passwords.',
  passwordUrl: 'https://account.apple.com',
}

const FASTMAIL_PASSWORD_URL = 'https://app.fastmail.com/settings/security'

const NEXTCLOUD = {
  name: 'Nextcloud',
  serverPlaceholder: 'cloud.example.com/remote.php/dav',
  usernameLabel: 'Username',
  passwordHelp: 'In Personal settings, open Security, then Create new app password.',
}

const OTHER_PROVIDER = {
  name: 'Another provider',
  usernameLabel: 'Username',
  passwordHelp: "Use an app password if your provider has them. You'll find it under security.",
}

export const ACCOUNT_GUIDES: Record<AccountKind, AccountGuide> = {
  mail: {
    title: 'Let your sent mail keep track',
    consent: {
      read: 'Who you wrote to and when, from the last two years of sent mail.',
      neverRead: 'Subjects, messages, attachments and your inbox.',
      refresh: 'Every hour, the mail you send is logged as a touch.',
    },
    providers: [
      {
        name: 'Gmail',
        server: 'imap.gmail.com',
        usernameLabel: 'Email',
        passwordHelp: 'Turn on 2-Step Verification in your Google Account, then create one.',
        passwordUrl: 'https://myaccount.google.com/apppasswords',
      },
      { ...ICLOUD, server: 'imap.mail.me.com', usernameLabel: 'iCloud email' },
      {
        name: 'Fastmail',
        server: 'imap.fastmail.com',
        usernameLabel: 'Email',
        passwordHelp: 'In Settings, open Privacy & Security and create one with mail access.',
        passwordUrl: FASTMAIL_PASSWORD_URL,
      },
      { ...OTHER_PROVIDER, serverPlaceholder: 'imap.example.com' },
    ],
    fileOrigins: ['outlook'],
  },
  addressbook: {
    title: 'Connect your address book',
    consent: {
      read: 'Names, emails, phone numbers, jobs, cities, notes, groups, links and birthdays.',
      neverRead: 'Photos and fax numbers are not kept. Your address book is never changed.',
      refresh: 'Once a day, new people are added to your list.',
    },
    providers: [
      { ...ICLOUD, server: 'contacts.icloud.com', usernameLabel: 'Apple Account email' },
      {
        name: 'Fastmail',
        server: 'carddav.fastmail.com',
        usernameLabel: 'Email',
        passwordHelp: 'In Settings, open Privacy & Security and create one with contacts access.',
        passwordUrl: FASTMAIL_PASSWORD_URL,
      },
      NEXTCLOUD,
      { ...OTHER_PROVIDER, serverPlaceholder: 'carddav.example.com' },
    ],
    fileOrigins: ['google', 'outlook', 'vcard'],
  },
  calendar: {
    title: 'Let your meetings log themselves',
    consent: {
      read: 'Times, titles and guests, from a year back to two weeks ahead.',
      kept: 'The time, the title and which contacts came. For someone you keep meeting, a name and email to suggest.',
      neverRead: 'Descriptions and places are not kept. Your calendar is never changed.',
      refresh: 'A meeting that moves or is cancelled corrects its touch.',
    },
    providers: [
      { ...ICLOUD, server: 'caldav.icloud.com', usernameLabel: 'Apple Account email' },
      {
        name: 'Fastmail',
        server: 'caldav.fastmail.com',
        usernameLabel: 'Email',
        passwordHelp: 'In Settings, open Privacy & Security and create one with calendar access.',
        passwordUrl: FASTMAIL_PASSWORD_URL,
      },
      NEXTCLOUD,
      { ...OTHER_PROVIDER, serverPlaceholder: 'caldav.example.com' },
    ],
    fileOrigins: [],
  },
}
