// These must accept nothing that the server refuses: see test/fixtures/rule-cases.

const MAX_EMAIL_LENGTH = 254
const MAX_PROFILE_URL_LENGTH = 500
const MAX_PORT = 65_535

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
const TYPOGRAPHIC_APOSTROPHES = /[‘’ʼ]/g

const HOST_LABEL = /^[\p{L}\p{N}](?:[\p{L}\p{N}_-]{0,61}[\p{L}\p{N}])?$/u
const TOP_LEVEL_DOMAIN = /^\p{L}[\p{L}\p{N}_-]{1,62}$/u
const EMAIL_ATOM = /^[\p{L}\p{N}_!#$%&'*+/=?^`{|}~-]+$/u
const WEB_URL = /^https?:\/\/([^:/?#]+)(?::(\d+))?(?:[/?#][^\s\p{C}]*)?$/iu

function isHostName(text: string): boolean {
  const [topLevelDomain = '', ...labels] = text.split('.').reverse()
  return (
    TOP_LEVEL_DOMAIN.test(topLevelDomain) &&
    labels.length > 0 &&
    labels.every((label) => HOST_LABEL.test(label))
  )
}

/** Returns the address in lower case, without what keyboards and copying add to it, or null. */
export function parseEmail(text: string): string | null {
  const email = text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
  const [localPart = '', hostName = '', ...extraParts] = email.split('@')
  const isValid =
    email.length <= MAX_EMAIL_LENGTH &&
    extraParts.length === 0 &&
    localPart.split('.').every((atom) => EMAIL_ATOM.test(atom)) &&
    isHostName(hostName)
  return isValid ? email : null
}

/** Returns an absolute http(s) URL, or null. The server then stores its canonical spelling. */
export function parseProfileUrl(text: string): string | null {
  const url = /^https?:\/\//i.test(text) ? text : `https://${text}`
  const [, hostName = '', port = '0'] = WEB_URL.exec(url) ?? []
  const isValid =
    url.length <= MAX_PROFILE_URL_LENGTH &&
    isHostName(hostName.toLowerCase()) &&
    Number(port) <= MAX_PORT
  return isValid ? url : null
}
