import { count, isNotNull, type SQL, sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'

import { sortByName, splitFoldedWords } from './searchText'

/** A city, region or country that occurs in at least one contact's location. */
export type LocationOption = { key: string; name: string; contactCount: number }

/** LinkedIn writes "Greater Boston Area" and "New York City Metropolitan Area". */
const AREA_QUALIFIERS = /^greater\s+|(?<!^bay)\s+(?:bay\s+|metropolitan\s+|metro\s+)?area$/gi

/** Maps the key of each comma-separated part of `location` to its name. */
function parseLocation(location: string): Map<string, string> {
  const names = location.split(',').map((part) => part.trim().replace(AREA_QUALIFIERS, ''))
  const parts = new Map(names.map((name) => [splitFoldedWords(name).join(' '), name]))
  parts.delete('')
  return parts
}

/** "Boston, MA" gives "|boston|ma|". */
export function buildLocationKeys(location: string | null): string | null {
  return location && `|${[...parseLocation(location).keys()].join('|')}|`
}

export function hasLocation(key: string): SQL {
  return sql`instr(${contacts.locationKeys}, ${`|${key}|`}) > 0`
}

/** Most contacts first. An option takes its name from the most frequent location that has it. */
export async function listLocations(database: Queries): Promise<LocationOption[]> {
  const rows = await database
    .select({ location: contacts.location, contactCount: count() })
    .from(contacts)
    .where(isNotNull(contacts.location))
    .groupBy(contacts.location)
    .orderBy(sql`count(*) DESC`)
  const options = new Map<string, LocationOption>()
  for (const { location, contactCount } of rows) {
    for (const [key, name] of parseLocation(location ?? '')) {
      const option = options.get(key) ?? { key, name, contactCount: 0 }
      options.set(key, { ...option, contactCount: option.contactCount + contactCount })
    }
  }
  return sortByName([...options.values()]).sort(
    (first, second) => second.contactCount - first.contactCount,
  )
}

export function buildLocationsQuery(): LocalQuery<LocationOption[]> {
  return { queryKey: ['locations'], tables: ['contacts'], read: listLocations }
}
