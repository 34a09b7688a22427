/** The subscription products, whose ids are the same in both stores. */
export const PRO_PRODUCT_IDS = {
  yearly: 'warmlist.pro.yearly',
  monthly: 'warmlist.pro.monthly',
} as const

export const STORE_NAMES = { app_store: 'the App Store', play: 'Google Play' } as const

export const SUBSCRIPTION_MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play: 'https://play.google.com/store/account/subscriptions',
} as const

/** For the paywall's text, which also shows offline. The server enforces the limits. */
export const FREE_LIMITS = { contacts: 50, draftsPerDay: 3, voiceExtractionsPerMonth: 5 } as const
