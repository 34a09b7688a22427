import type { Contact } from '@/types/contacts'

export const ARCHIVE_GROUP_KINDS = ['business', 'serviceNumber', 'mailbox', 'unnamed'] as const

export type ArchiveGroupKind = (typeof ARCHIVE_GROUP_KINDS)[number]

export type ClassifiedContact = Pick<Contact, 'name' | 'company' | 'title' | 'email' | 'phone'>

const buildWordPattern = (words: string) =>
  new RegExp(`(?:^|[^\\p{L}])(?:${words.trim().split(/\s+/).join('|')})(?!\\p{L})`, 'iu')

// Words that are also common names, such as Baker, Barber and Church, are left out.
const BUSINESS_WORDS = buildWordPattern(`
  inc llc llp ltd plc corp gmbh sarl pizza pizzeria restaurant caf[eé] coffee bakery bistro grill
  sushi takeaway deli pub hotel motel salon spa barbers barbershop gym pharmacy clinic hospital
  dental surgery veterinary vets garage motors tires tyres towing taxis? cabs cleaners laundry
  plumbing heating roofing locksmith insurance bank airlines airways rentals? store shop market
  supermarket school daycare nursery library council office cent(?:er|re) apotheke praxis pharmacie
  farmacia ristorante restaurante`)
const SERVICE_WORDS = buildWordPattern(String.raw`
  voice\s?mail mailbox customer\s(?:service|care|support)s? support help\s?(?:line|desk) hotline
  emergency police ambulance roadside directory\s(?:assistance|enquiries) balance top[\s-]?up spam
  scam telemarketer do\snot\sanswer conference\s(?:line|call|bridge) kundenservice notruf`)
// "Emergency Mom" and "ICE Dad" are people, as are "Dad office" and "Mum school".
const FAMILY_WORDS = buildWordPattern('mom mum mama dad papa wife husband sister brother ice')
// "Sarah (office)" and "Tom from the gym" say where the user knows a person from.
const REMARK_PATTERN = /\s(?:\(|from\s).*/i
// North American toll-free numbers, and the 800 ranges of most other countries.
const TOLL_FREE_NUMBER =
  /^\+(?:18(?:00|33|44|55|66|77|88)|4480[08]|611[38]00|(?:3[1-49]|4[1389])800)/
const AUTOMATED_ADDRESS =
  /^(?:no[._-]?reply|do[._-]?not[._-]?reply|notifications?|newsletters?|mailer-daemon)\b/
const SHARED_ADDRESS =
  /^(?:info|support|help|hello|sales|billing|accounts|admin|contact|office|orders|service|team|bookings?)@/

function isMailbox({ name, email }: ClassifiedContact): boolean {
  if (!email) return false
  // The owner of a small firm often has its info@ address, under their own full name.
  const hasFullName = name.includes(' ') && !/\bteam\b/i.test(name)
  return AUTOMATED_ADDRESS.test(email) || (SHARED_ADDRESS.test(email) && !hasFullName)
}

/** Returns the group of a contact that does not look like a person, and otherwise null. */
export function classifyContact(contact: ClassifiedContact): ArchiveGroupKind | null {
  const { name, company, title, email, phone } = contact
  if (title || FAMILY_WORDS.test(name)) return null
  const bareName = name.replace(REMARK_PATTERN, '')
  if (SERVICE_WORDS.test(bareName) || (!email && TOLL_FREE_NUMBER.test(phone ?? ''))) {
    return 'serviceNumber'
  }
  if (name.includes('@') || !/\p{L}/u.test(name)) return isMailbox(contact) ? 'mailbox' : 'unnamed'
  if (name === company || BUSINESS_WORDS.test(bareName)) return 'business'
  return isMailbox(contact) ? 'mailbox' : null
}
