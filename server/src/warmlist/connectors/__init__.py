"""Connectors that read a CardDAV address book or the sent mail of an IMAP account."""
