import type { ContactField } from '@/types/generated'

export const FIELD_LABELS: Record<ContactField, string> = {
  name: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  email: 'Email',
  phone: 'Phone',
  company: 'Company',
  title: 'Title',
  lastContacted: 'Last contacted',
  birthday: 'Birthday',
  tags: 'Tags',
  profileUrl: 'Profile link',
  website: 'Website',
  connectedOn: 'Connected on',
  tier: 'Tier',
  cadenceDays: 'Cadence',
  externalId: 'Record ID',
}
