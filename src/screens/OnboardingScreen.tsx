import { useState, type ReactElement } from 'react';

import { FIRST_LAUNCH_STEPS } from '@/features/onboarding/steps';
import { useChangeSettings } from '@/hooks/useSettings';

export function OnboardingScreen(): ReactElement {
  const [index, setIndex] = useState(0);
  const changeSettings = useChangeSettings();
  const Step = FIRST_LAUNCH_STEPS[index];
  const isLast = index === FIRST_LAUNCH_STEPS.length - 1;
  return (
    <Step
      progress={`Step ${index + 1} of ${FIRST_LAUNCH_STEPS.length}`}
      onDone={() => (isLast ? changeSettings({ firstLaunchDone: true }) : setIndex(index + 1))}
    />
  );
}
