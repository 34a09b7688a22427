import type { FileGuide } from '@/constants/fileGuides'

export type AddressProviderName = 'Google' | 'iCloud' | 'Outlook'

type AddressGuide = Pick<FileGuide, 'steps' | 'link'> & { warning?: string }

export const ADDRESS_GUIDES: Record<AddressProviderName, AddressGuide> = {
  Google: {
    steps: [
      'On a computer, open the settings of Google Calendar.',
      'Under Settings for my calendars, choose yours, then Integrate calendar.',
      'Copy Secret address in iCal format.',
    ],
    link: { label: 'Open Google Calendar', url: 'https://calendar.google.com/calendar/r/settings' },
  },
  iCloud: {
    steps: [
      'In the Calendar app, tap Calendars, then the info button beside yours.',
      'Turn on Public Calendar.',
      'Tap Share Link, then Copy.',
    ],
    warning:
      'Anyone with this link can read the calendar, and it may leave out guests. Signing in to iCloud with an app password is private and complete.',
  },
  Outlook: {
    steps: [
      'In Outlook on the web, open Settings, Calendar, then Shared calendars.',
      'Under Publish a calendar, choose yours and Can view all details.',
      'Choose Publish, and copy the ICS link.',
    ],
    warning:
      "Outlook usually leaves guests out of this link, so we can't tell who you met. Add the account to your phone's calendar and connect the phone instead.",
  },
}

export const CALENDAR_FILE_GUIDE: Omit<FileGuide, 'kind'> = {
  name: 'Calendar',
  title: 'Import a calendar file',
  description:
    "We keep each meeting's time and title, and which of your contacts came. A file is read once, so later meetings won't follow.",
  steps: [
    'In Google Calendar, open Settings, then Import & export, and unzip the download. On a Mac, choose File, then Export. In classic Outlook, choose File, then Save Calendar, with full details.',
    'Choose the .ics file.',
  ],
}
