"""Real CardDAV and IMAP servers on loopback, for tests and benchmarks."""
