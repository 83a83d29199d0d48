import type { ReactElement } from 'react';

import { Notice, Row, RowGroup, Screen, Text } from '@/components/ui';
import { DeleteAllData } from '@/features/settings/DeleteAllData';
import { ProRow } from '@/features/settings/ProRow';
import { TimingCard } from '@/features/settings/TimingCard';
import { UnitsCard } from '@/features/settings/UnitsCard';
import { useSettingsUnsaved } from '@/hooks/useSettings';
import type { StackProps } from '@/navigation/routes';

const LINKS = [
  { route: 'Designs', title: 'Cockpit designs', icon: 'color-palette-outline' },
  { route: 'Tracks', title: 'Tracks', icon: 'flag-outline' },
  { route: 'Obd', title: 'OBD2 engine data', icon: 'hardware-chip-outline' },
  { route: 'Safety', title: 'Safety guidance', icon: 'shield-checkmark-outline' },
] as const;

export function SettingsScreen({ navigation }: StackProps<'Settings'>): ReactElement {
  const footer = useSettingsUnsaved() && (
    <Notice
      status="bad"
      message="Your settings couldn’t be saved, so they last only until the app closes. Free up some space, then change them again."
    />
  );
  return (
    <Screen title="Settings" onBack={navigation.goBack} footer={footer} testID="settings">
      <ProRow />
      <UnitsCard />
      <TimingCard />
      <RowGroup>
        {LINKS.map(({ route, title, icon }) => (
          <Row key={route} icon={icon} title={title} onPress={() => navigation.navigate(route)} />
        ))}
      </RowGroup>
      <DeleteAllData />
      <Text variant="small" tone="secondary" centered>
        Your drives stay on this phone.
      </Text>
    </Screen>
  );
}
