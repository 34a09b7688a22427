import { z } from 'zod'

import { MAX_LENGTHS } from '@/constants/fieldLimits'
import type { LocalQuery } from '@/services/database/localQuery'
import { draftTemplates } from '@/services/database/tables'
import { createTextSchema } from '@/services/forms/createTextSchema'
import { sortByName } from '@/services/search/searchText'
import type { Account } from '@/services/session/openAccount'
import { updateChangedFields } from '@/services/sync/changedFields'
import { createRecord, deleteRecord } from '@/services/sync/changes'
import type { WriteResult } from '@/services/sync/recordWriter'
import type { Contact } from '@/types/contacts'
import type { DraftTemplate, DraftText } from '@/types/drafts'

import { getFieldValues } from './fieldValues'
import { findUnknownField, renderTemplate } from './renderTemplate'

function rejectUnknownField(text: string, context: z.RefinementCtx): void {
  const field = findUnknownField(text)
  if (field)
    context.addIssue(`${field} isn't a field. Use one of those below, or remove the braces.`)
}

export const templateFormSchema = z.object({
  name: createTextSchema(MAX_LENGTHS.templateName).min(1, 'Enter a name'),
  subject: createTextSchema(MAX_LENGTHS.draftSubject).superRefine(rejectUnknownField),
  body: createTextSchema(MAX_LENGTHS.templateBody)
    .min(1, 'Write the message')
    .superRefine(rejectUnknownField),
})

export type TemplateValues = z.infer<typeof templateFormSchema>

export const TEMPLATES_QUERY: LocalQuery<DraftTemplate[]> = {
  queryKey: ['draftTemplates'],
  tables: ['draftTemplates'],
  read: async (database) => sortByName(await database.select().from(draftTemplates)),
}

export function fillTemplate({ subject, body }: DraftTemplate, contact: Contact): DraftText {
  const values = getFieldValues(contact)
  return {
    subject: renderTemplate(subject ?? '', values).slice(0, MAX_LENGTHS.draftSubject),
    body: renderTemplate(body, values),
  }
}

export function createTemplate(account: Account, values: TemplateValues): Promise<WriteResult> {
  const fields = { ...values, subject: values.subject || null }
  return account.records.write([createRecord('draftTemplates', account.createId(), fields)])
}

export function updateTemplate(
  account: Account,
  template: DraftTemplate,
  values: Partial<TemplateValues>,
): Promise<WriteResult> {
  const fields = { ...values, subject: values.subject === '' ? null : values.subject }
  return account.records.write(updateChangedFields('draftTemplates', template, fields))
}

export function deleteTemplate(account: Account, templateId: string): Promise<WriteResult> {
  return account.records.write([deleteRecord('draftTemplates', templateId)])
}
