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

/** "Robert King (Bob)". A nickname that is a word of the name adds nothing. */
export function formatNameWithNickname({
  name,
  nickname,
}: Pick<Contact, 'name' | 'nickname'>): string {
  const isRedundant = !nickname || ` ${name} `.toLowerCase().includes(` ${nickname} `.toLowerCase())
  return isRedundant ? name : `${name} (${nickname})`
}

export function isLinkedInUrl(profileUrl: string): boolean {
  return /^https?:\/\/([\w-]+\.)?linkedin\.com\//i.test(profileUrl)
}
