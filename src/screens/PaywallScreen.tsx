import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useState } from 'react'

import { CheckoutNotice } from '@/components/billing/CheckoutNotice'
import { LimitAlternative } from '@/components/billing/LimitAlternative'
import { getPaywallCopy } from '@/components/billing/paywallCopy'
import { ProBenefits } from '@/components/billing/ProBenefits'
import { formatRecurringPrice, ProductPicker } from '@/components/billing/ProductPicker'
import { ProWelcome } from '@/components/billing/ProWelcome'
import { SubscriptionTerms } from '@/components/billing/SubscriptionTerms'
import { UpgradeOnPhoneCard } from '@/components/billing/UpgradeOnPhoneCard'
import { Button } from '@/components/shared/buttons/Button'
import { Notice } from '@/components/shared/feedback/Notice'
import { Skeleton } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { PRO_PRODUCT_IDS } from '@/constants/plans'
import { radii } from '@/constants/theme'
import { useBillingService } from '@/hooks/billing/useBillingService'
import { useCheckout } from '@/hooks/billing/useCheckout'
import { usePlan } from '@/hooks/billing/usePlan'
import { usePlanUsage } from '@/hooks/billing/usePlanUsage'
import type { RootScreenProps } from '@/types/navigation'

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>) {
  const limit = route.params?.limit
  const plan = usePlan()
  const { store } = useBillingService()
  const { data: usage } = usePlanUsage()
  const checkout = useCheckout()
  const { products, result, isPurchasing, isRestoring, purchase, restore } = checkout
  const [selectedId, setSelectedId] = useState<string>(PRO_PRODUCT_IDS.yearly)

  if (plan === 'pro' || result?.status === 'purchased') return <ProWelcome />

  const product = products.data?.find(({ id }) => id === selectedId) ?? products.data?.[0]

  function renderPrices() {
    if (store === null) return <UpgradeOnPhoneCard />
    if (products.data && product) {
      return (
        <ProductPicker products={products.data} selectedId={product.id} onSelect={setSelectedId} />
      )
    }
    if (products.isFetching) return <Skeleton height={92} radius={radii.card} />
    return (
      <Notice
        icon={CircleAlert}
        color="error"
        text="Couldn't get prices from the store."
        action={<Button label="Retry" variant="text" onPress={products.refetch} />}
      />
    )
  }

  function renderMainButton() {
    if (checkout.isAwaitingConfirmation) {
      return (
        <Button label="Confirm my purchase" hasArrow isLoading={isRestoring} onPress={restore} />
      )
    }
    return (
      <Button
        label={product ? `Get Pro for ${formatRecurringPrice(product)}` : 'Get Pro'}
        hasArrow
        isLoading={isPurchasing}
        isDisabled={!product || isRestoring || result?.status === 'pending'}
        onPress={() => product && purchase(product.id)}
      />
    )
  }

  const restoreButton = (
    <Button
      label="Restore purchase"
      variant="quiet"
      isLoading={isRestoring}
      isDisabled={isPurchasing}
      onPress={restore}
    />
  )
  const footer = (
    <>
      <CheckoutNotice result={result} />
      {store && renderMainButton()}
      <LimitAlternative limit={limit} overPlanLimitCount={usage?.contacts.heldCount ?? 0} />
    </>
  )

  return (
    <Screen header={<StackHeader isDismissible actions={store && restoreButton} />} footer={footer}>
      <ScreenTitle overline="Warmlist Pro" {...getPaywallCopy(limit, usage)} />
      {renderPrices()}
      <ProBenefits firstLimit={limit} />
      {store && <SubscriptionTerms store={store} />}
    </Screen>
  )
}
