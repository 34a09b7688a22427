import type { FileKind, FileOrigin } from '@/types/sources'

export type FileGuide = {
  kind: FileKind
  name: string
  title: string
  description: string
  steps: string[]
  link?: { label: string; url: string }
}

export const FILE_GUIDES: Record<FileOrigin, FileGuide> = {
  linkedin: {
    kind: 'network',
    name: 'LinkedIn export',
    title: 'Get your connections from LinkedIn',
    description: 'LinkedIn gives you a copy for free. We never sign in to your account.',
    steps: [
      'On the LinkedIn website, open Settings, Data privacy, then Get a copy of your data.',
      'Request the larger archive. Its messages show who you are closest to.',
      'Wait for their email. It takes from a few minutes to a day.',
      'Choose the ZIP as it came. Connections.csv alone works too.',
    ],
    link: {
      label: 'Open LinkedIn',
      url: 'https://www.linkedin.com/mypreferences/d/download-my-data',
    },
  },
  crm: {
    kind: 'crm_csv',
    name: 'CRM spreadsheet',
    title: 'Bring in your CRM or spreadsheet',
    description: 'HubSpot, Salesforce, Pipedrive, Zoho, or a sheet of your own.',
    steps: [
      'Export your contacts as a CSV or Excel (.xlsx) file.',
      'Include the customer stage, last-contacted date and notes if you have them.',
      "Choose the file. You'll check the columns before anything is added.",
    ],
  },
  vcard: {
    kind: 'addressbook',
    name: 'Contacts file',
    title: 'Import a contacts file',
    description: 'Nearly every address book can save its contacts as a vCard.',
    steps: [
      'In your contacts app, select everyone and choose Export or Share.',
      'Save them as a vCard (.vcf).',
      'Choose the file. Photos are left out, and groups become tags.',
    ],
  },
  google: {
    kind: 'addressbook',
    name: 'Google Contacts',
    title: 'Export from Google Contacts',
    description: "Google doesn't take app passwords for contacts, so they come in as a file.",
    steps: [
      'Open Google Contacts and choose Export.',
      'Pick vCard as the format.',
      'Choose the .vcf file that you downloaded.',
    ],
    link: { label: 'Open Google Contacts', url: 'https://contacts.google.com' },
  },
  outlook: {
    kind: 'crm_csv',
    name: 'Outlook.com',
    title: 'Export from Outlook.com',
    description: "Outlook.com doesn't take app passwords, so your contacts come in as a file.",
    steps: [
      'Open People in Outlook.com and choose Manage contacts.',
      'Choose Export contacts.',
      'Choose the CSV file that you downloaded. It will be listed under CRM spreadsheet.',
    ],
    link: { label: 'Open Outlook.com', url: 'https://outlook.live.com/people' },
  },
}
