/** The conditions of partial indexes. A query must contain one literally to use its index. */
import { sql } from 'drizzle-orm'

/** The user has given the contact no tier. */
export const IS_UNSORTED = sql`(tier = 'other' OR isCadenceDeferred) AND cadenceDays IS NULL AND NOT isArchived AND NOT isTierConfirmed`

/** A top or warm contact whose cadence is running. */
export const IS_SCHEDULED_KEY_PERSON = sql`tier <> 'other' AND NOT isArchived AND NOT isCadenceDeferred`

export const IS_ARCHIVED = sql`isArchived`
