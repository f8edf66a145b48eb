import { useEffect, useRef, useState, type ReactElement } from 'react';

import { ActionCaption } from '@/components/layout/ActionCaption';
import { StackPage } from '@/components/layout/StackPage';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { IconTile } from '@/components/ui/ColorTile';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { PanelHeading } from '@/components/ui/PanelHeading';
import { RoundedPanel } from '@/components/ui/RoundedPanel';
import { StatusPlaceholder } from '@/components/ui/StatusPlaceholder';
import { OfferPicker } from '@/features/subscription/components/OfferPicker';
import { PaywallFooter } from '@/features/subscription/components/PaywallFooter';
import { ProBenefits } from '@/features/subscription/components/ProBenefits';
import { useAccess } from '@/features/subscription/hooks/useAccess';
import { useOffers, usePurchase } from '@/features/subscription/hooks/usePurchase';
import { describeOfferTerms, describeQuotaReset } from '@/features/subscription/subscriptionText';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/types/navigation';
import type { PlanId } from '@/types/subscription';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { clock } = useServices();
  const { isPro, remainingRunCount } = useAccess();
  const { data: offers, isFetching, refetch } = useOffers();
  const purchase = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const selectedOffer = offers?.find(({ planId }) => planId === selectedPlanId) ?? offers?.[0];

  // A purchase, a restore and the approval of a pending purchase all change isPro to true.
  // An outdated isPro can be true on mount, which does not close the screen.
  const wasPro = useRef(isPro);
  useEffect(() => {
    if (isPro && !wasPro.current && navigation.isFocused()) navigation.goBack();
    wasPro.current = isPro;
  }, [isPro, navigation]);

  const actions = selectedOffer && (
    <>
      {purchase.resultMessage && <InlineMessage {...purchase.resultMessage} />}
      <CapsuleButton
        label="Continue"
        hasMountDelay
        isBusy={purchase.isPending}
        onPress={() => purchase.run(selectedOffer.planId)}
      />
      <ActionCaption text={describeOfferTerms(selectedOffer)} />
    </>
  );

  return (
    <StackPage title="Forthright Pro" isModal actions={actions}>
      <RoundedPanel>
        <PanelHeading
          leading={<IconTile icon="zap" color="blue" size="extraLarge" />}
          title="Walk in ready"
          subtitle="Rehearse it until it comes out right."
        />
        {remainingRunCount === 0 && <InlineMessage tone="warning" message={describeQuotaReset(clock.getNow())} />}
        <ProBenefits />
        {offers && <OfferPicker offers={offers} selectedPlanId={selectedOffer?.planId} onSelect={setSelectedPlanId} />}
        {!offers && isFetching && <StatusPlaceholder title="Loading plans…" />}
        {!offers && !isFetching && (
          <StatusPlaceholder isError icon="wifi-off" title="Couldn't load the plans" message="Check your connection.">
            <CapsuleButton label="Try again" isCompact onPress={() => void refetch()} />
          </StatusPlaceholder>
        )}
      </RoundedPanel>
      <PaywallFooter />
    </StackPage>
  );
}
