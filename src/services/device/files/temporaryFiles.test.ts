import { Directory, File, Paths } from 'expo-file-system'

import { deleteTemporaryFiles } from './temporaryFiles'

it.each(['shared', 'DocumentPicker', 'ExpoAudio', 'Audio'])(
  'deletes the copies in the %s cache directory',
  (name) => {
    const directory = new Directory(Paths.cache, name)
    directory.create()
    const copy = new File(directory, 'Connections.csv')
    copy.write('First Name,Last Name')

    deleteTemporaryFiles()

    expect(copy.exists).toBe(false)
  },
)
