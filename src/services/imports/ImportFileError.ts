export type ImportFileErrorCode =
  | 'empty_file'
  | 'file_too_large'
  | 'too_many_rows'
  | 'too_many_columns'
  | 'spreadsheet_file'
  | 'connections_file_missing'
  | 'unreadable_archive'
  | 'not_text_file'

export class ImportFileError extends Error {
  readonly code: ImportFileErrorCode

  constructor(code: ImportFileErrorCode, message: string) {
    super(message)
    this.name = 'ImportFileError'
    this.code = code
  }
}
