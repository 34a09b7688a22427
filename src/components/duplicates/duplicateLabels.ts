import { SOURCES } from '@/constants/sources'
import type { Confidence, OpenPair } from '@/services/duplicates/duplicatePairs'
import type { Contact } from '@/types/contacts'

const REASON_LABELS: Record<OpenPair['reason'], string> = {
  matched_both: 'One import matched both',
  same_profile_url: 'Same profile link',
  same_email: 'Same email',
  same_phone: 'Same phone',
  same_name_and_company: 'Same name and company',
  same_name: 'Same name',
}

export const CONFIDENCE_LABELS: Record<Confidence, { title: string; description: string }> = {
  high: { title: 'Almost certainly the same', description: 'Untick any you doubt.' },
  medium: { title: 'Possibly the same', description: 'Tick the ones you recognise.' },
  low: {
    title: 'Probably two people',
    description: 'They share an email or phone, but their names differ.',
  },
}

export function formatReason({ reason }: OpenPair): string {
  return REASON_LABELS[reason]
}

export function formatOrigin({ sources }: Pick<Contact, 'sources'>): string {
  return sources.map((kind) => SOURCES[kind].label).join(', ') || 'Added by you'
}
