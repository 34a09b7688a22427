import type { FileService, ShareOutcome } from '@/services/device/files/fileService'
import type { Account } from '@/services/session/openAccount'

const EXPORT_FILES = {
  csv: { name: 'contacts.csv', mimeType: 'text/csv' },
  vcard: { name: 'contacts.vcf', mimeType: 'text/vcard' },
  wins: { name: 'wins.csv', mimeType: 'text/csv' },
  json: { name: 'records.json', mimeType: 'application/json' },
} as const

export type ExportFormat = keyof typeof EXPORT_FILES

/** Sends the queued edits first, so that the server's export includes them. */
export async function exportData(
  account: Account,
  files: FileService,
  format: ExportFormat,
): Promise<ShareOutcome> {
  const { name, mimeType } = EXPORT_FILES[format]
  await account.sync.synchronize()
  const content = { http: account.http, apiPath: `/exports/${name}` }
  return files.shareFile({ name: `warmlist-${name}`, mimeType, content })
}
