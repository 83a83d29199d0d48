import type { ReactElement } from 'react';

import { RowGroup, Screen, SwitchRow } from '@/components/ui';
import { AdapterCard } from '@/features/obd/AdapterCard';
import { EngineValuesCard } from '@/features/obd/EngineValuesCard';
import { FaultCodesCard } from '@/features/obd/FaultCodesCard';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import type { StackProps } from '@/navigation/routes';

export function ObdScreen({ navigation }: StackProps<'Obd'>): ReactElement {
  const demo = useSetting('obdMode') === 'demo';
  const changeSettings = useChangeSettings();
  return (
    <Screen title="OBD2" subtitle="Engine data and fault codes" onBack={navigation.goBack}>
      <RowGroup>
        <SwitchRow
          title="Demo"
          subtitle="A simulated engine that follows your drive. Needs no adapter."
          value={demo}
          onChange={(on) => changeSettings({ obdMode: on ? 'demo' : 'off' })}
        />
      </RowGroup>
      {!demo && <AdapterCard />}
      <EngineValuesCard />
      <FaultCodesCard />
    </Screen>
  );
}
