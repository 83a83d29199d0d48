import { useState, type ReactElement } from 'react';

import { Button, FailureNotice, QueryView, Screen, Text } from '@/components/ui';
import { BenefitsPanel } from '@/features/paywall/BenefitsPanel';
import { LapDemoButton } from '@/features/paywall/LapDemoButton';
import { PlanPicker } from '@/features/paywall/PlanPicker';
import { describeEntitlement, LOCK_REASONS } from '@/features/paywall/proWords';
import { SimulatedStoreRow } from '@/features/paywall/SimulatedStoreRow';
import { useEntitlement, useGetPro, useOffers, useStoreSimulation } from '@/hooks/useBilling';
import type { Offers, PlanId } from '@/lib/billing';
import type { StackProps } from '@/navigation/routes';

const buyLabel = ({ yearly }: Offers, planId: PlanId): string =>
  planId === 'yearly' && yearly.trialEligible
    ? `Start ${yearly.trialDays}-day free trial`
    : `Buy ${planId} plan`;

export function PaywallScreen({ navigation, route }: StackProps<'Paywall'>): ReactElement {
  const entitlement = useEntitlement();
  const offers = useOffers();
  const getPro = useGetPro();
  const simulation = useStoreSimulation();
  const [planId, setPlanId] = useState<PlanId>('yearly');

  const feature = route.params?.feature;
  const reason = feature ? LOCK_REASONS[feature] : 'Time every run and every lap.';
  const canBuy = entitlement.source !== 'lifetime';
  const request = (what: PlanId | 'restore'): void =>
    getPro.mutate(what, { onSuccess: () => navigation.isFocused() && navigation.goBack() });

  const footer = canBuy && offers.data && (
    <>
      <FailureNotice error={getPro.error} />
      <Button
        label={buyLabel(offers.data, planId)}
        busy={getPro.isPending}
        onPress={() => request(planId)}
      />
      {simulation && (
        <Text variant="small" tone="secondary" centered>
          This purchase is simulated. No money is charged.
        </Text>
      )}
    </>
  );

  return (
    <Screen title="Pro" onBack={navigation.goBack} footer={footer} testID="paywall">
      <BenefitsPanel
        headline={entitlement.pro ? `You have Pro. ${describeEntitlement(entitlement)}.` : reason}
      />
      {feature === 'laps' && !entitlement.pro && <LapDemoButton />}
      {canBuy && (
        <QueryView query={offers}>
          {(data) => (
            <>
              <PlanPicker offers={data} value={planId} onChange={setPlanId} />
              <Button
                variant="plain"
                label="Restore purchases"
                disabled={getPro.isPending}
                onPress={() => request('restore')}
              />
            </>
          )}
        </QueryView>
      )}
      {simulation && <SimulatedStoreRow {...simulation} />}
    </Screen>
  );
}
