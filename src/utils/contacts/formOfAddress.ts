// The server's `get_form_of_address`, for use offline: see name-words.json and
// template-fields.json in test/fixtures/rule-cases.

const toWordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/))

export const RELATIVES = toWordSet(`
  mom mum mommy mummy mama mother dad daddy papa father grandma granny grandpa aunt auntie uncle
  妈妈 媽媽 母 お母さん ママ 엄마 爸爸 父 お父さん パパ 아빠 奶奶 할머니 爷爷 할아버지`)
/** Words that people put before a name in a phone's address book, as in "Plumber Mike". */
export const LEADING_LABELS = toWordSet(`
  accountant agent architect babysitter barber big boiler boss broker builder buyer carpenter
  cell chef cleaner client coach consultant contractor cousin customer decorator dentist
  designer doctor electrician estate florist gardener gas gym hairdresser handyman home hubby
  husband joiner landlady landlord landscaper lawyer lead lender little mechanic mobile mortgage
  nanny neighbor neighbour new nurse office old painter photographer physio plasterer plumber
  prospect realtor recruiter roofer seller solicitor sparky supplier surveyor tenant tiler
  trainer tutor vendor vet wedding wife wifey work yoga`)
/** The commonest of the titles that the server's name parser skips. */
export const SKIPPED_TITLES = toWordSet(`
  ambassador bishop brother capt captain cdr ceo chief cllr col colonel councillor dame dra engr
  fr frau general gov herr hon judge lady lord lt mayor mlle mme officer pastor rabbi rep rev
  reverend senator sergeant sgt sir sister sr sra`)

const NOT_A_PERSON =
  /\d|\b(?:inc|llc|llp|ltd|plc|gmbh|corp|company|group|team|services|office|support|sales|accounts|reception|info|admin|studio|agency|clinic|dental|plumbing|unknown|linkedin|family|bakery|cafe|desk|garage|hotel|realty|restaurant|roofing|salon|do not|dog walker)\b|^\S+\s(?:of|cleaner|instructor|lead|sitter|teacher)\s|^ex\s|^the\b|^\S+['’]s\s|\s(?:guy|lady|bloke|people)$/i
const ANNOTATION = /\s[-–—|]\s.*|\(.*?\)|".*?"|[^\p{L}\p{M}\p{N}\s,.'’&-]|\uFE0F/gu
const COUPLE = /^(\p{L}+)(?: \p{L}+)? (?:&|and) (\p{L}+)(?: \p{L}+)?$/u
const UNPARSED_TITLE =
  /^(?:CA|CS|H(?:er|is) Honou?r|[Ii]mam|[Mm]ajor|[Mm]ohd|[Rr]evd|[Ss]hri|[Zz]z+) (?=\S+ \S)/
const TITLE = /^(?:dr|prof|professor|mr|mrs|ms|miss|mx)\.?$/i

/** "MAYA" and "maya" give "Maya". "JJ" and "McKay" stay. */
function normalizeCase(word: string): string {
  const isUpperCase = word === word.toUpperCase() && word.length > 2 && !word.includes('.')
  if (word !== word.toLowerCase() && !isUpperCase) return word
  return word.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase())
}

/** Only the first word counts, since "Amy Judge" has no title. "Atty." is one by its full stop. */
function removeLeadingTitle(words: string[]): string[] {
  const [firstWord = '', ...otherWords] = words
  const isTitle = SKIPPED_TITLES.has(firstWord.toLowerCase()) || /^\p{L}{2,}\.$/u.test(firstWord)
  if (isTitle && otherWords.length === 1) return [words.join(' ')]
  return isTitle && otherWords.length > 0 ? otherWords : words
}

const splitWords = (text: string): string[] => text.split(/\s+/).filter(Boolean)

/** "Okafor, Maya" puts the family name first; "Maya Okafor, Realtor" appends a description. */
function listNameWords(name: string): string[] {
  const [beforeComma = [], afterComma = []] = name.split(',').map(splitWords)
  const isFullName = beforeComma.filter((word) => /^\p{Lu}/u.test(word)).length > 1
  const words = isFullName ? beforeComma : [...afterComma, ...beforeComma]
  const isLabel = (word: string) => LEADING_LABELS.has(word) || RELATIVES.has(word)
  const firstIndex = words.findIndex((word) => !isLabel(word.toLowerCase()))
  return firstIndex < 0 ? [] : words.slice(firstIndex).filter((word) => !LEADING_LABELS.has(word))
}

/** Returns null if `name` names no person, such as an email address, a business or a trade. */
export function getFormOfAddress(name: string, company: string | null): string | null {
  const plainName = name.replace(ANNOTATION, ' ').trim().replace(UNPARSED_TITLE, '')
  if (name.includes('@') || NOT_A_PERSON.test(plainName)) return null
  if (name.toLowerCase() === company?.toLowerCase()) return null
  if (RELATIVES.has(plainName.toLowerCase())) return normalizeCase(plainName)
  const [, firstPartner, secondPartner] = COUPLE.exec(plainName) ?? []
  if (firstPartner && secondPartner) {
    if (TITLE.test(firstPartner)) return plainName
    return `${normalizeCase(firstPartner)} and ${normalizeCase(secondPartner)}`
  }

  const allWords = listNameWords(plainName)
  const title = allWords.find((word) => TITLE.test(word))
  const words = removeLeadingTitle(allWords.filter((word) => !TITLE.test(word)))
  if (title && words.length === 1) return `${title} ${normalizeCase(words.join(''))}`
  const givenNames = words.length > 1 ? words.slice(0, -1) : words
  const givenName = givenNames.slice(0, 2).find((word) => word.replace(/\.+$/, '').length > 1)
  return givenName ? normalizeCase(givenName) : null
}
