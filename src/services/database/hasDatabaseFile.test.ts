import { Directory, File, Paths } from 'expo-file-system'

import { hasDatabaseFile } from './hasDatabaseFile'

it('finds a database where expo-sqlite stores it', () => {
  const directory = new Directory(Paths.document, 'SQLite')
  directory.create()
  new File(directory, 'warmlist-1.db').write('SQLite format 3')

  expect(hasDatabaseFile('warmlist-1.db')).toBe(true)
})

it('finds no database that was never opened', () => {
  expect(hasDatabaseFile('warmlist-2.db')).toBe(false)
})
