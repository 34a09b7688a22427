/** Only a browser loses the keyboard focus with a dialog; see useFocusReturn.web.ts. */
export function useFocusReturn(): void {}
