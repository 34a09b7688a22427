import { and, eq, ne } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'
import type { Contact } from '@/types/contacts'

import { TIER_RANK } from '@/services/keyPeople/tierRank'
import { splitFoldedWords } from '@/services/search/searchText'

export type Colleagues = {
  contacts: Pick<Contact, 'id' | 'name' | 'title' | 'tier'>[]
  totalCount: number
}

const DESCRIPTION = /\s(?:[|•·(]|[-–—]\s).*/
const ARTICLE_OR_LEGAL_SUFFIX =
  /^the |(?: (?:inc|incorporated|llc|llp|ltd|limited|plc|corp|corporation|co|gmbh|kg|ag|se|sa|sas|sarl|srl|spa|bv|nv|ab|oy|pty|pte|pvt))+$/g
/** People who give one of these as their company do not work together. */
const NO_EMPLOYER =
  /^(?:(?:self|employed|selfemployed|freelancer?|independent|consultant|contractor|retired|student|unemployed|stealth|mode|startup|confidential|private|various|unknown|none|n a|na|selbststandig|selbstandig|freiberuflich|independant|autonomo|zzp) ?)*$/

/** "Acme, Inc." and "ACME" have one key. Null if `company` names no employer. */
export function buildCompanyKey(company: string | null): string | null {
  const name = splitFoldedWords((company ?? '').replace(DESCRIPTION, '')).join(' ')
  if (NO_EMPLOYER.test(name)) return null
  return name.replace(ARTICLE_OR_LEGAL_SUFFIX, '').replaceAll(' ', '')
}

/** The other contacts at the company of `contact`, closest tier first. */
export async function listColleagues(
  database: Queries,
  { id, company }: Pick<Contact, 'id' | 'company'>,
  limit: number,
): Promise<Colleagues> {
  const companyKey = buildCompanyKey(company)
  if (companyKey === null) return { contacts: [], totalCount: 0 }
  const isColleague = and(eq(contacts.companyKey, companyKey), ne(contacts.id, id))
  const [rows, totalCount] = await Promise.all([
    database
      .select({ id: contacts.id, name: contacts.name, title: contacts.title, tier: contacts.tier })
      .from(contacts)
      .where(isColleague)
      .orderBy(TIER_RANK, contacts.sortName)
      .limit(limit),
    database.$count(contacts, isColleague),
  ])
  return { contacts: rows, totalCount }
}

export function buildColleaguesQuery(contact: Contact, limit: number): LocalQuery<Colleagues> {
  return {
    queryKey: ['colleagues', contact.id, contact.company, limit],
    tables: ['contacts'],
    read: (database) => listColleagues(database, contact, limit),
  }
}
