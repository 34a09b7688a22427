const EXTENSION_PATTERN = /(?<=.)\.[A-Za-z0-9]{1,8}$/
const RESERVED_CHARACTERS = /[/\\:*?"<>|\u0000-\u001f]/g
// File systems allow 255 bytes. The rest is left for the extension.
const MAX_BASE_NAME_BYTE_COUNT = 240

/** `extension` includes its dot, and is empty when `name` has none. */
export function splitFileName(name: string): { baseName: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? ''
  return { baseName: name.slice(0, name.length - extension.length), extension }
}

/** Returns `name` as a single path segment that every platform's file system accepts. */
export function toSafeFileName(name: string): string {
  const { baseName, extension } = splitFileName(name)
  const characters = [...baseName.replace(RESERVED_CHARACTERS, '-').replace(/^[.\s]+/, '')]
  const encoder = new TextEncoder()
  while (encoder.encode(characters.join('')).length > MAX_BASE_NAME_BYTE_COUNT) characters.pop()
  return `${characters.join('') || 'file'}${extension}`
}
