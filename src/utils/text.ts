/** "2,500". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US')
}

/** "1 day", "1,284 people". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}

/** The first letters of the first and last word, ignoring credentials after a comma. */
export function getInitials(name: string): string {
  const [nameWithoutCredentials = ''] = name.split(/,\s*(?=\p{Lu}\S*\p{Lu})/u)
  const letters = nameWithoutCredentials
    .split(/\s+/)
    .flatMap((word) => word.match(/^[\p{L}\p{N}]/u) ?? [])
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters
  return initials.join('').toUpperCase() || '?'
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name
}

/** Joins the parts that are present: "Director, Northwind". */
export function joinPresent(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator)
}

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count)
}
