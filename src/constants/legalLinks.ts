export type LegalLink = { label: string; url: string }

/** The addresses are build settings. app.config.js fails a release for phones without them. */
export function listLegalLinks(): LegalLink[] {
  const links = [
    { label: 'Privacy policy', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
    { label: 'Terms of use', url: process.env.EXPO_PUBLIC_TERMS_URL },
  ]
  return links.flatMap(({ label, url }) => (url ? [{ label, url }] : []))
}
