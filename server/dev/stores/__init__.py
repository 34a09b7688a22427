"""Stand-ins for the App Store and Google Play, for tests and benchmarks."""
