import { sql } from 'drizzle-orm'

import { contacts } from '@/services/database/tables'

/** Sorts contacts top, warm, other. */
export const TIER_RANK = sql`CASE ${contacts.tier} WHEN 'top' THEN 0 WHEN 'warm' THEN 1 ELSE 2 END`
