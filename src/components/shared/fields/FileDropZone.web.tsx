import FileUp from 'lucide-react-native/icons/file-up'
import { type DragEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from '@/components/shared/feedback/EmptyState'
import type { FileDropZoneProps } from '@/components/shared/fields/FileDropZone'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import { toPickedFile } from '@/services/device/files/toPickedFile'

export function FileDropZone({ label, onDrop, children }: FileDropZoneProps) {
  const { colors } = useTheme()
  const [isDragging, setIsDragging] = useState(false)

  function handleDragOver(event: DragEvent) {
    if (!event.dataTransfer.types.includes('Files')) return
    event.preventDefault()
    setIsDragging(true)
  }

  function handleDragLeave({ currentTarget, relatedTarget }: DragEvent) {
    const isStillInside = relatedTarget instanceof Node && currentTarget.contains(relatedTarget)
    if (!isStillInside) setIsDragging(false)
  }

  function handleDrop(event: DragEvent) {
    setIsDragging(false)
    if (event.dataTransfer.files.length === 0) return
    event.preventDefault()
    onDrop(Array.from(event.dataTransfer.files, toPickedFile))
  }

  return (
    <div
      data-testid="file-drop-zone"
      onDragOver={handleDragOver}
      onDragLeave={handleDragLeave}
      onDrop={handleDrop}
      style={{
        position: 'relative',
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        minHeight: 0,
      }}
    >
      {children}
      {isDragging && (
        <View
          style={[styles.target, { backgroundColor: colors.surface, borderColor: colors.primary }]}
        >
          <EmptyState icon={FileUp} title={label} />
        </View>
      )}
    </div>
  )
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    inset: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
})
