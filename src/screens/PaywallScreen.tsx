import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, FailureNotice, QueryView, Screen, Text } from '@/components/ui';
import { BenefitsPanel } from '@/features/paywall/BenefitsPanel';
import { LapDemoButton } from '@/features/paywall/LapDemoButton';
import { PlanPicker } from '@/features/paywall/PlanPicker';
import { describeEntitlement, describePurchase, LOCK_REASONS } from '@/features/paywall/proWords';
import { SimulatedStoreRow } from '@/features/paywall/SimulatedStoreRow';
import { useEntitlement, useGetPro, useOffers, useStoreSimulation } from '@/hooks/useBilling';
import type { PlanId } from '@/lib/billing';
import type { StackProps } from '@/navigation/routes';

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

  const purchase = canBuy && offers.data && describePurchase(offers.data, planId);
  const footer = purchase && (
    <>
      <FailureNotice error={getPro.error} />
      <Button label={purchase.action} busy={getPro.isPending} onPress={() => request(planId)} />
      <View>
        <Text variant="small" medium centered>
          {purchase.terms}
        </Text>
        {simulation && (
          <Text variant="small" tone="secondary" centered>
            This purchase is simulated. No money is charged.
          </Text>
        )}
      </View>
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
