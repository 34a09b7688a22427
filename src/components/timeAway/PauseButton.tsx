import TreePalm from 'lucide-react-native/icons/tree-palm'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'

import { PauseSheet } from './PauseSheet'

export function PauseButton() {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        label="Take time away"
        variant="quiet"
        icon={TreePalm}
        onPress={() => setIsOpen(true)}
      />
      <PauseSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}
