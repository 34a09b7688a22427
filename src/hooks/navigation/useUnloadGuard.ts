/** Only a browser tab can be reloaded or closed; see useUnloadGuard.web.ts. */
export function useUnloadGuard(_hasUnsavedInput: () => boolean): void {}
