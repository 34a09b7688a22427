export function handleOpenError(error: unknown): Promise<never> {
  return Promise.reject(error)
}
