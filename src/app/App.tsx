import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { localBilling } from '@/services/billing/localBilling';

import { Root } from './Root';
import { createRuntime } from './runtime';

void preventAutoHideAsync();

const runtime = createRuntime(localBilling);

export default function App(): ReactElement {
  return <Root runtime={runtime} />;
}
