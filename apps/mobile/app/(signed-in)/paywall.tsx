import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadingPricesCard } from '@/components/paywall/LoadingPricesCard';
import { PaywallFooter } from '@/components/paywall/PaywallFooter';
import { PaywallHeader } from '@/components/paywall/PaywallHeader';
import { ProBenefitsCard } from '@/components/paywall/ProBenefitsCard';
import { ProductPicker } from '@/components/paywall/ProductPicker';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { PaywallReason } from '@/constants/routes';
import { usePaywallScreen } from '@/hooks/usePaywallScreen';

export default function PaywallScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: PaywallReason }>();
  const paywall = usePaywallScreen();
  return (
    <ScrollScreen footer={<PaywallFooter {...paywall} />}>
      <PaywallHeader reason={reason} isPro={paywall.status === 'pro'} />
      {paywall.status === 'loading' && <LoadingPricesCard />}
      {paywall.status === 'ready' && <ProductPicker {...paywall} />}
      <ProBenefitsCard />
    </ScrollScreen>
  );
}
