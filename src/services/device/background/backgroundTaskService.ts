/** One task that the system runs from time to time while the app is closed. */
export type BackgroundTaskService = {
  /** Call it as the bundle loads: a background launch renders no component. */
  defineTask: (runTask: () => Promise<void>) => void
  /** The system keeps this setting across launches. */
  setIsEnabled: (isEnabled: boolean) => Promise<void>
}
