import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CreditBalance } from '../../components/CreditBalance';
import { NeedsConnectionBanner } from '../../components/NeedsConnectionBanner';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { ERROR_MESSAGES } from '../../formatting/errorMessages';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import type { Product } from '../../services/platform/BillingService';
import { CreditPacks } from './CreditPacks';
import { PremiumCard } from './PremiumCard';
import { useStorePurchases } from './useStorePurchases';

export function StoreScreen({ route }: ScreenProps<'Store'>) {
  const { premium, freeSeparationLimit } = useCurrentUser();
  const isOnline = useIsOnline();
  const { productsQuery, purchase, restore, isBusy, notice } =
    useStorePurchases();
  const products = productsQuery.data;
  const premiumProduct = products?.find(({ type }) => type === 'premium');
  const reason = route.params?.reason;

  function getButtonState(product: Product) {
    const isLoading =
      purchase.isPending && purchase.variables.id === product.id;
    return {
      isLoading,
      disabled: !isOnline || (isBusy && !isLoading),
      onPress: () => purchase.mutate(product),
    };
  }

  const creditPacks = products && (
    <CreditPacks products={products} getButtonState={getButtonState} />
  );

  return (
    <Screen
      title="Store"
      actions={<CreditBalance />}
      footer={notice && <Banner {...notice} />}
    >
      <SessionExpiredBanner />
      {reason === 'quota' && !premium && (
        <Banner
          tone="warning"
          message={`You have used your ${freeSeparationLimit} free separations this month. Premium has no limit.`}
        />
      )}
      {reason === 'credits' && purchase.data !== 'granted' && (
        <Banner
          tone="warning"
          message="You need more credits to generate that track."
        />
      )}
      {products ? (
        <>
          <NeedsConnectionBanner />
          {reason === 'credits' && creditPacks}
          {premiumProduct && (
            <PremiumCard
              priceText={premiumProduct.priceText}
              buttonState={getButtonState(premiumProduct)}
            />
          )}
          {reason !== 'credits' && creditPacks}
          <Button
            variant="link"
            label="Restore purchases"
            isLoading={restore.isPending}
            disabled={!isOnline || purchase.isPending}
            onPress={() => restore.mutate()}
          />
        </>
      ) : (
        <QueryPlaceholder
          query={productsQuery}
          errorTitle="The Store is closed"
          errorMessage={ERROR_MESSAGES.purchases_unavailable}
        />
      )}
    </Screen>
  );
}
