/** A browser keeps no copy of a shared or picked file. */
export function deleteTemporaryFiles(): void {}
