import { useNavigation } from '@react-navigation/native'

/** Opens a draft that thanks `referrerId` for referring `referredId`. */
export function useThankReferrer(): (referrerId: string, referredId: string) => void {
  const navigation = useNavigation()
  return (referrerId, referredId) =>
    navigation.navigate('Draft', {
      contactId: referrerId,
      purpose: 'thanks',
      otherContactId: referredId,
    })
}
