import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DriveGate } from '@/features/paywall/DriveGate';
import { useSetting } from '@/hooks/useSettings';
import { AnalysisScreen } from '@/screens/AnalysisScreen';
import { DesignsScreen } from '@/screens/DesignsScreen';
import { ObdScreen } from '@/screens/ObdScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { SafetyScreen } from '@/screens/SafetyScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ShareScreen } from '@/screens/ShareScreen';
import { SlipScreen } from '@/screens/SlipScreen';
import { TracksScreen } from '@/screens/TracksScreen';
import { VehicleEditScreen } from '@/screens/VehicleEditScreen';

import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const behindDriveGate = (screen: {
  route: { params: { driveId: string } };
  children: ReactElement;
}): ReactElement => <DriveGate driveId={screen.route.params.driveId}>{screen.children}</DriveGate>;

export function RootStack(): ReactElement {
  const firstLaunchDone = useSetting('firstLaunchDone');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {firstLaunchDone ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Slip" component={SlipScreen} layout={behindDriveGate} />
          <Stack.Screen name="Analysis" component={AnalysisScreen} layout={behindDriveGate} />
          <Stack.Screen name="Share" component={ShareScreen} layout={behindDriveGate} />
          <Stack.Screen name="VehicleEdit" component={VehicleEditScreen} />
          <Stack.Screen name="Tracks" component={TracksScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Safety" component={SafetyScreen} />
          <Stack.Screen name="Obd" component={ObdScreen} />
          <Stack.Screen name="Designs" component={DesignsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
