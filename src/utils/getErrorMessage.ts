const DEFAULT_MESSAGE = 'Something went wrong. Please try again.'

/** The user's words for each error code of the server and of the app. */
const MESSAGES_BY_CODE: Record<string, string> = {
  // Requests
  network_unreachable: "Can't reach Warmlist. Check your connection and try again.",
  request_cancelled: 'Cancelled.',
  unauthorized: 'Please sign in again.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  payload_too_large: "That's too large to send.",
  validation_failed: "Some details weren't accepted. Check them and try again.",
  not_found: "This isn't in your account any more.",

  // Sync
  record_deleted: 'This was deleted on another device.',
  parent_not_found: "It belongs to something that hasn't been saved.",
  parent_deleted: 'It belongs to something that was deleted.',
  read_only: "This can't be changed.",
  tag_name_taken: 'You already have a tag with this name.',
  local_file_missing: 'The file is no longer on this device.',

  // Account
  invalid_code: "That code isn't right, or it has expired.",

  // Plans and briefcase
  plan_limit_reached: "You've reached a limit of the free plan.",
  plan_has_no_limit: "You're on Pro, so everyone is already active.",
  invalid_receipt: "We couldn't verify that purchase with the store.",
  purchase_expired: 'That subscription has ended.',
  purchase_refunded: 'That subscription was refunded.',
  purchase_pending: 'Your payment is still waiting for approval.',
  purchase_of_other_account: 'That subscription belongs to another Warmlist account.',
  store_not_configured: "Purchases aren't available right now.",
  store_unavailable: "The store isn't answering. Try again in a few minutes.",
  briefcase_full: 'Your briefcase is full at 2 GB. Delete a file to make room.',

  // Imports

  // Voice notes

  // Drafts
  assistant_unavailable: "Couldn't draft, try again",
}

/** Takes an error code, or anything with a `code`, such as an ApiError. */
export function getErrorMessage(error: unknown, defaultMessage = DEFAULT_MESSAGE): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error
  return (typeof code === 'string' && MESSAGES_BY_CODE[code]) || defaultMessage
}
