import type { Contact } from '@/types/contacts'
import { joinPresent } from '@/utils/text'

/** "Director, Northwind", or an empty string if the contact has neither. */
export function formatPosition({ title, company }: Pick<Contact, 'title' | 'company'>): string {
  return joinPresent([title, company], ', ')
}

/** "linkedin.com/in/maya" for https://www.linkedin.com/in/maya. */
export function formatProfileUrl(profileUrl: string): string {
  return profileUrl.replace(/^https?:\/\/(www\.)?/, '')
}
