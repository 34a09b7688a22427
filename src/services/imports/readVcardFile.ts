import { readTextFile } from './readTextFile'

const MEDIA_PROPERTY_PATTERN = /^(?:[\w-]+\.)?(?:PHOTO|LOGO|SOUND|KEY)[;:]/i

/** Returns the text of a .vcf file without its pictures, which are most of its size. */
export function readVcardFile(bytes: Uint8Array): string {
  let isInMediaProperty = false
  return readTextFile(bytes)
    .split(/\r{0,2}\n|\r/)
    .filter((line) => {
      if (!/^[ \t]/.test(line)) isInMediaProperty = MEDIA_PROPERTY_PATTERN.test(line)
      return !isInMediaProperty
    })
    .join('\n')
}
