import { contacts } from '@/services/database/tables'

/** Selects a `Person`. */
export const PERSON_COLUMNS = { id: contacts.id, name: contacts.name, tier: contacts.tier }
