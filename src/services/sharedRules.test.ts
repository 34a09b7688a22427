// The server's tests/rules/test_shared_rules.py runs the same cases.
import { buildContact } from '@test/builders'
import dueDateCases from '@test/fixtures/rule-cases/due-dates.json'
import emailCases from '@test/fixtures/rule-cases/emails.json'
import limits from '@test/fixtures/rule-cases/limits.json'
import nameWords from '@test/fixtures/rule-cases/name-words.json'
import phoneNumberCases from '@test/fixtures/rule-cases/phone-numbers.json'
import profileUrlCases from '@test/fixtures/rule-cases/profile-urls.json'
import searchFoldingCases from '@test/fixtures/rule-cases/search-folding.json'
import searchMatchCases from '@test/fixtures/rule-cases/search-matches.json'
import templateFieldCases from '@test/fixtures/rule-cases/template-fields.json'
import templateCases from '@test/fixtures/rule-cases/templates.json'

import { MAX_DATE, MIN_DATE } from '@/constants/fieldLimits'
import { MAX_RECORDING_MS } from '@/constants/notes'
import { FREE_LIMITS } from '@/constants/plans'
import { MAX_FILE_SIZE_BYTES } from '@/services/briefcase/briefcaseFiles'
import { MAX_SAVED_FILTER_COUNT } from '@/services/contacts/savedFilters'
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_MESSAGE_COUNT,
  MESSAGE_HISTORY_DAY_COUNT,
} from '@/services/imports/importLimits'
import { computeContactColumns } from '@/services/search/searchColumns'
import { splitSearchTerms } from '@/services/search/searchText'
import { getFieldValues } from '@/services/templates/fieldValues'
import { renderTemplate } from '@/services/templates/renderTemplate'
import type { Tier } from '@/types/contacts'
import type { TemplateField } from '@/types/drafts'
import { parseEmail, parseProfileUrl } from '@/utils/contacts/addresses'
import { computeNextDueDate } from '@/utils/contacts/cadence'
import { LEADING_LABELS, RELATIVES, SKIPPED_TITLES } from '@/utils/contacts/formOfAddress'
import { normalizePhoneNumber } from '@/utils/contacts/phoneNumbers'
import { foldSearchText } from '@/utils/foldSearchText'

it.each(dueDateCases)('computes the due date: $title', ({ timezone, expected, ...contact }) => {
  expect(computeNextDueDate({ ...contact, tier: contact.tier as Tier }, timezone)).toBe(expected)
})

it.each(emailCases)('parses the email $text', ({ text, expected }) => {
  expect(parseEmail(text)).toBe(expected)
})

it.each(phoneNumberCases)(
  'parses the phone number $text in $region',
  ({ text, region, expected }) => {
    expect(normalizePhoneNumber(text, region)).toBe(expected)
  },
)

it.each(profileUrlCases)('accepts the URL $text only if the server does', ({ text, expected }) => {
  expect(parseProfileUrl(text) !== null).toBe(expected !== null)
})

it.each(searchFoldingCases)('folds $text to $expected', ({ text, expected }) => {
  expect(foldSearchText(text)).toBe(expected)
})

it.each(searchMatchCases)('matches $query against $name', ({ query, name, expected }) => {
  const { searchText } = computeContactColumns(buildContact({ name }))

  expect(splitSearchTerms(query).every((term) => searchText.includes(term))).toBe(expected)
})

it.each(templateCases)('renders a template with $title', ({ text, values, expected }) => {
  expect(renderTemplate(text, values)).toBe(expected)
})

it.each(templateFieldCases)('fills $field from $contact', ({ contact, field, expected }) => {
  expect(getFieldValues(buildContact(contact))[field as TemplateField]).toBe(expected)
})

it.each([
  ['relatives', RELATIVES],
  ['leadingLabels', LEADING_LABELS],
  ['skippedTitles', SKIPPED_TITLES],
] as const)("has the server's %s", (listName, words) => {
  expect(words).toEqual(new Set(nameWords[listName].split(' ')))
})

it('has the limits that the API schema does not state', () => {
  expect({
    freeContactCount: FREE_LIMITS.contacts,
    freeDraftsPerDay: FREE_LIMITS.draftsPerDay,
    freeVoiceExtractionsPerMonth: FREE_LIMITS.voiceExtractionsPerMonth,
    maxBriefcaseFileByteCount: MAX_FILE_SIZE_BYTES,
    maxImportByteCount: MAX_IMPORT_BYTE_COUNT,
    maxImportRowCount: MAX_IMPORT_ROW_COUNT,
    maxImportMessageCount: MAX_MESSAGE_COUNT,
    messageHistoryDayCount: MESSAGE_HISTORY_DAY_COUNT,
    maxSavedFilterCount: MAX_SAVED_FILTER_COUNT,
    minDate: MIN_DATE,
    maxDate: MAX_DATE,
    maxRecordingSeconds: MAX_RECORDING_MS / 1000,
  }).toEqual(limits)
})
