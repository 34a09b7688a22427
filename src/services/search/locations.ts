import { count, isNotNull, type SQL, sql } from 'drizzle-orm'

import type { Queries } from '@/services/database/createDatabase'
import type { LocalQuery } from '@/services/database/localQuery'
import { contacts } from '@/services/database/tables'

import { sortByName, splitFoldedWords } from './searchText'

/** A city, region or country of at least one contact's location, or a city with its region. */
export type LocationOption = { key: string; name: string; contactCount: number }

/** LinkedIn writes "Greater Boston Area" and "New York City Metropolitan Area". */
export const AREA_QUALIFIERS = /^greater\s+|(?<!^bay)\s+(?:bay\s+|metropolitan\s+|metro\s+)?area$/gi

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

/** Names a location that no contact has any more: "portland|or" gives "Portland, Or". */
export function formatLocationKey(key: string): string {
  return key.replaceAll('|', ', ').replace(/(^| )\S/g, (initial) => initial.toUpperCase())
}

export function hasLocation(key: string): SQL {
  return sql`instr(${contacts.locationKeys}, ${`|${key}|`}) > 0`
}

/** "Portland, OR, USA" gives "portland|or" and "or|usa", each with its name. */
function listAdjacentParts(parts: Map<string, string>): [key: string, name: string][] {
  const [keys, names] = [[...parts.keys()], [...parts.values()]]
  return keys
    .slice(1)
    .map((key, index) => [`${keys[index]}|${key}`, `${names[index]}, ${names[index + 1]}`])
}

/** Returns "portland|or" and "portland|me": the cities that occur with more than one region. */
function findAmbiguousCityKeys(locations: Map<string, string>[]): Set<string> {
  const keysByCity = new Map<string, Set<string>>()
  for (const parts of locations) {
    const [city, region] = parts.keys()
    if (city && region) {
      keysByCity.set(city, (keysByCity.get(city) ?? new Set<string>()).add(`${city}|${region}`))
    }
  }
  return new Set([...keysByCity.values()].flatMap((keys) => (keys.size > 1 ? [...keys] : [])))
}

/** Most contacts first. An option takes its name from the most frequent location that has it. */
export async function listLocations(database: Queries): Promise<LocationOption[]> {
  const rows = await database
    .select({ location: contacts.location, contactCount: count() })
    .from(contacts)
    .where(isNotNull(contacts.location))
    .groupBy(contacts.location)
    .orderBy(sql`count(*) DESC`)
  const locations = rows.map((row) => ({ ...row, parts: parseLocation(row.location ?? '') }))
  const cityKeys = findAmbiguousCityKeys(locations.map(({ parts }) => parts))
  const options = new Map<string, LocationOption>()
  for (const { parts, contactCount } of locations) {
    const cities = listAdjacentParts(parts).filter(([key]) => cityKeys.has(key))
    for (const [key, name] of [...parts, ...cities]) {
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
