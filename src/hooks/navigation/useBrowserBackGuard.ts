/** A phone has no browser history: its back button reaches an open sheet directly. */
export function useBrowserBackGuard(_isActive: boolean, _onBack: () => void): void {}
