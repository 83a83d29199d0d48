import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { SafetyGuidance } from '@/features/onboarding/SafetyGuidance';
import type { StackProps } from '@/navigation/routes';

export function SafetyScreen({ navigation }: StackProps<'Safety'>): ReactElement {
  return (
    <Screen title="Safety guidance" onBack={navigation.goBack}>
      <SafetyGuidance />
    </Screen>
  );
}
