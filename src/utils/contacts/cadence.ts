import type { Contact, Tier } from '@/types/contacts'
import { addCalendarDays, countDaysBetween, toCalendarDate } from '@/utils/time/dates'

export type Cadence = Pick<Contact, 'tier' | 'cadenceDays'>
export type DueState = Pick<Contact, 'nextDueAt' | 'isCadenceDeferred'>

export const TIERS = ['top', 'warm', 'other'] as const satisfies Tier[]

export const TIER_CADENCE_DAYS: Record<Tier, number> = { top: 7, warm: 30, other: 90 }

export const TIER_LABELS: Record<Tier, string> = { top: 'Top', warm: 'Warm', other: 'Other' }

const CADENCE_NAMES: Record<number, string> = { 7: 'weekly', 30: 'monthly', 90: 'quarterly' }

export function getCadenceDays({ tier, cadenceDays }: Cadence): number {
  return cadenceDays ?? TIER_CADENCE_DAYS[tier]
}

/** The server's formula: the date of the last touch, or else of creation, plus the cadence. */
export function computeNextDueDate(
  contact: Cadence & Pick<Contact, 'lastTouchAt' | 'createdAt'>,
  timezone: string,
): string {
  const startDate = toCalendarDate(contact.lastTouchAt ?? contact.createdAt, timezone)
  return addCalendarDays(startDate, getCadenceDays(contact))
}

/** Never negative, and 0 for a contact whose cadence is deferred. */
export function countDaysOverdue(contact: DueState, today: string): number {
  return contact.isCadenceDeferred ? 0 : Math.max(0, countDaysBetween(contact.nextDueAt, today))
}

/** "weekly", or "every 14 days". */
export function formatCadence(cadence: Cadence): string {
  const dayCount = getCadenceDays(cadence)
  return CADENCE_NAMES[dayCount] ?? `every ${dayCount} days`
}

/** "Top · weekly". */
export function formatTierWithCadence(cadence: Cadence): string {
  return `${TIER_LABELS[cadence.tier]} · ${formatCadence(cadence)}`
}

export const TIER_OPTIONS = TIERS.map((tier) => ({
  value: tier,
  label: formatTierWithCadence({ tier, cadenceDays: null }),
}))
