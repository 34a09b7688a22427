import { useNavigation } from '@react-navigation/native'
import Download from 'lucide-react-native/icons/download'
import Plus from 'lucide-react-native/icons/plus'

import { Button } from '@/components/shared/buttons/Button'

/** The actions of an empty state that only new contacts can fill. */
export function FirstContactButtons() {
  const navigation = useNavigation()
  return (
    <>
      <Button
        label="Import"
        size="large"
        icon={Download}
        onPress={() => navigation.navigate('Sources')}
      />
      <Button
        label="Add contact"
        variant="secondary"
        size="large"
        icon={Plus}
        onPress={() => navigation.navigate('ContactEdit', {})}
      />
    </>
  )
}
