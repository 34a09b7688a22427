/** Only a browser has an address bar; see useRestoreAddress.web.ts. */
export function useRestoreAddress(): () => void {
  return () => undefined
}
