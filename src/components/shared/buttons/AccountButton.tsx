import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { layout, radii } from '@/constants/theme'
import { useAccount } from '@/hooks/session/useAccount'
import { useUser } from '@/hooks/settings/useUser'
import { useTheme } from '@/hooks/shared/useTheme'
import { getFirstName, getInitials } from '@/utils/text'

/** The user's initial, which opens Settings. */
export function AccountButton() {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const { email } = useAccount()
  const name = useUser()?.displayName || email
  return (
    <Touchable
      aria-label="Settings"
      onPress={() => navigation.navigate('Settings')}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <AppText variant="row" allowFontScaling={false}>
        {getInitials(getFirstName(name))}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
})
