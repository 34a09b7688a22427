import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { PRO_PRODUCT_IDS } from '@/constants/plans'
import { radii, spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'
import type { StoreProduct } from '@/services/billing/billingService'

const MONTHS_PER_YEAR = 12

function isYearly(product: StoreProduct): boolean {
  return product.id === PRO_PRODUCT_IDS.yearly
}

/** "$9.99 a month" */
export function formatRecurringPrice(product: StoreProduct): string {
  return `${product.displayPrice} a ${isYearly(product) ? 'year' : 'month'}`
}

function describeTerms(product: StoreProduct, products: StoreProduct[]): string {
  if (!isYearly(product)) return 'Billed monthly'
  const monthlyPrice = products.find((other) => !isYearly(other))?.priceAmount
  if (!monthlyPrice) return 'Billed yearly'
  const savedPercent = Math.floor(
    (1 - product.priceAmount / (monthlyPrice * MONTHS_PER_YEAR)) * 100,
  )
  return savedPercent > 0 ? `Save ${savedPercent}%` : 'Billed yearly'
}

type ProductPickerProps = {
  products: StoreProduct[]
  selectedId: string
  onSelect: (productId: string) => void
}

export function ProductPicker({ products, selectedId, onSelect }: ProductPickerProps) {
  const { colors } = useTheme()
  return (
    <View role="radiogroup" aria-label="Billing period" style={styles.options}>
      {products.map((product) => {
        const isSelected = product.id === selectedId
        const name = isYearly(product) ? 'Yearly' : 'Monthly'
        const terms = describeTerms(product, products)
        const borderColor = isSelected ? colors.textPrimary : colors.outline
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${formatRecurringPrice(product)}, ${terms}`}
            onPress={() => onSelect(product.id)}
            style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
          >
            <View style={styles.heading}>
              <AppText variant="label">{name}</AppText>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
              />
            </View>
            <AppText variant="heading">{product.displayPrice}</AppText>
            <AppText variant="secondary" color={isYearly(product) ? 'success' : 'textSecondary'}>
              {terms}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: 130,
    gap: 2,
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
