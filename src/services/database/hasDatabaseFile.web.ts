/** expo-sqlite cannot list its databases in a browser, which clears them together with the token. */
export function hasDatabaseFile(_databaseName: string): boolean {
  return true
}
