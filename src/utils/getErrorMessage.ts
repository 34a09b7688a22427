const DEFAULT_MESSAGE = 'Something went wrong. Please try again.'

/** The user's words for each error code of the server and of the app. */
const MESSAGES_BY_CODE: Record<string, string> = {
  // Requests
  network_unreachable: "Can't reach Warmlist. Check your connection and try again.",
  request_cancelled: 'Cancelled.',
  unauthorized: 'Please sign in again.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  account_busy: 'Your account is busy with another change. Try again in a moment.',
  payload_too_large: "That's too large to send.",
  validation_failed: "Some details weren't accepted. Check them and try again.",
  service_unavailable: 'Warmlist is having trouble. Try again in a minute.',
  storage_unavailable: "We can't store files just now. Try again in a few minutes.",
  not_found: "This isn't in your account any more.",

  // Sync
  record_deleted: 'This was deleted on another device.',
  parent_not_found: "It belongs to something that hasn't been saved.",
  parent_deleted: 'It belongs to something that was deleted.',
  field_not_supported: "Warmlist can't save this detail yet. Restore it later.",
  read_only: "This can't be changed.",
  tag_name_taken: 'You already have a tag with this name.',
  local_file_missing: 'The file is no longer on this device.',

  // Storage limits
  text_limit_reached: 'Your account has no room for more notes. Delete or shorten some first.',
  audio_limit_reached: 'There is no room for another recording. Delete some old voice notes first.',
  too_many_tags: 'You have reached the limit of 1,000 tags. Delete one first.',
  too_many_contact_tags: 'There is no room to tag more people. Delete a tag first.',
  too_many_touches: 'There is no room to log another touch. Delete some old ones first.',
  too_many_follow_ups: 'There is no room for another follow-up. Delete some old ones first.',
  too_many_wins: 'There is no room for another win. Delete an old one first.',
  too_many_drafts: 'There is no room for another draft. Deleting a contact removes theirs.',
  too_many_draft_templates: 'You have reached the limit of 200 templates. Delete one first.',
  too_many_saved_filters: 'There is no room for another saved filter. Delete one first.',
  too_many_voice_notes: 'There is no room for another note. Delete some old ones first.',
  too_many_extractions: 'There is no room for another item. Delete some old notes first.',
  too_many_note_contacts: 'There is no room to add people to notes. Delete some old notes first.',
  too_many_briefcase_files: 'Your briefcase is full at 5,000 files. Delete one to make room.',

  // Account
  code_invalid: "That code isn't right. Check it and try again.",
  code_expired: 'That code no longer works. Send a new one.',
  backup_code_invalid:
    "That backup code isn't right, or it's been used. Check it, or send a new one.",
  mail_unavailable: "We couldn't send the email. Try again in a minute.",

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
  empty_file: 'That file has no contacts in it. Export it again and choose the new one.',
  file_too_large: 'That file is over the 50 MB limit. Export it in smaller parts.',
  too_many_rows: 'One import takes up to 50,000 contacts. Split them into smaller parts.',
  too_many_columns: "That file has over 2,000 columns. Delete those you don't need.",
  spreadsheet_file:
    "We can't open that spreadsheet. Save it as .xlsx without a password, or as CSV.",
  not_workbook: "That workbook won't open. Save it again, or as CSV.",
  workbook_too_large: 'That workbook is too large to read. Save its contacts sheet as CSV.',
  connections_file_missing: 'That ZIP has no Connections.csv. Request an export with Connections.',
  unreadable_archive: "That ZIP won't open. Download it again.",
  not_text_file: "That isn't a contacts file. Choose a CSV, Excel or .vcf export.",
  not_connections_export: "That isn't a LinkedIn connections file. Look for Connections.csv.",
  no_contact_columns: 'That file has no column with names or emails.',
  no_contacts_found: 'We found nobody with a name or an email to import.',
  not_vcard: "That isn't a vCard. Choose a .vcf file, or import a CSV as a CRM spreadsheet.",
  unexpected_vcard: "That's a vCard file. Import it under Address book.",
  invalid_column_mapping: "Those columns don't fit this file. Check them and try again.",
  contact_limit_reached: 'Your account is at its limit of 100,000 contacts.',
  import_not_undoable: "This import can't be undone any more.",
  import_not_older: 'Jobs already follow this export.',
  nothing_to_restore: "It's too late to add them from here. Import the same contacts again.",
  about_too_long: 'Their About texts are too long to join. Shorten one, then merge.',
  too_many_values: 'Together they have over 51 emails or numbers. Remove some, then merge.',
  import_interrupted: 'The import was interrupted. Retrying adds nobody twice.',
  import_failed: 'The import stopped because of a fault on our side. Retrying adds nobody twice.',

  // Connected accounts
  authentication_failed: "The username or password wasn't accepted. Use an app password.",
  throttled: 'Your provider is limiting connections right now. Try again later.',
  host_unreachable: "We couldn't reach that server. Check its address, or try again later.",
  connection_timeout: 'The server took too long to answer. Try again in a moment.',
  host_not_allowed: 'That server is on a private network. Use its public address.',
  tls_failed: "We couldn't make a secure connection. Check the server's address and certificate.",
  unsafe_redirect: 'The server sent us elsewhere, so we stopped. Enter its full address.',
  unexpected_response: "The server's answer didn't make sense. Check its address, or try later.",
  account_too_large: 'That account is over the limit of 50,000 contacts or 50 MB of details.',
  address_book_not_found: "We found no address book there. Check the server's address.",
  sent_mailbox_not_found: "We couldn't find a Sent folder in that account.",
  credentials_unreadable: 'Enter your app password again to reconnect.',
  account_empty: 'We signed in, but found nobody to import yet.',
  account_disconnected: 'The account was disconnected before the import finished.',

  // Calendars
  not_a_calendar:
    "That isn't a calendar. Use an .ics file (unzip Google's download first), or an address in iCal format.",
  no_events_found: 'We found no meetings in that calendar, from a year back to two weeks ahead.',
  no_attendees_found:
    "That calendar lists no guests, so we can't tell who you met. Try another way to connect it.",
  too_many_events: 'That is over the limit of 20,000 events. Choose fewer calendars.',
  calendar_too_complex:
    'That calendar repeats too many events to read. Try another way to connect it.',
  calendar_not_found: 'We found no calendar there. Check the address.',
  calendar_address_refused:
    'That address no longer opens the calendar. Copy it again from your settings.',

  // Voice notes
  no_speech: "We couldn't hear anything. Hold the microphone closer and record it again.",
  transcription_failed: "We couldn't make out this note. Your recording is safe.",
  extraction_failed: "We couldn't pick out the items. Your note is safe.",
  audio_empty: 'The recording is empty. Please record it again.',
  audio_unreadable: "The recording is damaged and can't be played. Please record it again.",
  audio_too_short: 'Too short. Talk for at least 2 seconds.',
  audio_too_long: 'That recording is longer than a minute.',

  // Drafts
  assistant_unavailable: "Couldn't draft, try again",
}

/** Takes an error code, or anything with a `code`, such as an ApiError. */
export function getErrorMessage(error: unknown, defaultMessage = DEFAULT_MESSAGE): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error
  return (typeof code === 'string' && MESSAGES_BY_CODE[code]) || defaultMessage
}
