import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useTheme } from '@/hooks/shared/useTheme'

type SplitViewProps = { list: ReactNode; detail: ReactNode }

/** Shows `list`, and `detail` beside it when the window is wide enough. */
export function SplitView({ list, detail }: SplitViewProps) {
  const { colors } = useTheme()
  const { isSplit } = useBreakpoint()
  const showsDetail = isSplit && Boolean(detail)
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <View style={[styles.pane, showsDetail && styles.narrowPane]}>{list}</View>
      {showsDetail && (
        <View style={[styles.pane, styles.detail, { borderColor: colors.outline }]}>{detail}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  narrowPane: { maxWidth: 500 },
  detail: { borderLeftWidth: 1 },
})
