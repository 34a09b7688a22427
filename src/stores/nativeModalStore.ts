import { create } from 'zustand'

/** Counts the platform's own open modals: the share sheet, document picker and in-app browser. */
export const useNativeModalStore = create<{ openCount: number }>(() => ({ openCount: 0 }))

/** `present` must settle when its modal closes. On iOS, the app's sheets hide until then. */
export async function presentNativeModal<Result>(present: () => Promise<Result>): Promise<Result> {
  useNativeModalStore.setState(({ openCount }) => ({ openCount: openCount + 1 }))
  try {
    return await present()
  } finally {
    useNativeModalStore.setState(({ openCount }) => ({ openCount: openCount - 1 }))
  }
}
