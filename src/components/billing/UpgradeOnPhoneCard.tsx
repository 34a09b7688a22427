import Smartphone from 'lucide-react-native/icons/smartphone'

import { Card } from '@/components/shared/content/Card'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { useTheme } from '@/hooks/shared/useTheme'

/** Takes the place of the prices where no store is available. */
export function UpgradeOnPhoneCard() {
  const { colors } = useTheme()
  return (
    <Card isPadded={false} style={{ borderColor: colors.primary }}>
      <ListRow
        title="Upgrade on your phone"
        subtitle="In Warmlist from the App Store or Google Play, open Settings and tap Upgrade. Pro switches on here too."
        leading={<IconTile icon={Smartphone} color="accentText" />}
      />
    </Card>
  )
}
