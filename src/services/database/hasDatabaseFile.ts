import { File, Paths } from 'expo-file-system'

/** expo-sqlite's default directory on both platforms. */
const DATABASE_DIRECTORY_NAME = 'SQLite'

export function hasDatabaseFile(databaseName: string): boolean {
  return new File(Paths.document, DATABASE_DIRECTORY_NAME, databaseName).exists
}
