import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProFeature } from '@/lib/plan';

export type TabRoutes = {
  Cockpit: undefined;
  History: undefined;
  Garage: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Slip: { driveId: string };
  Analysis: { driveId: string; lapIndex?: number };
  Share: { driveId: string };
  /** Without an id, the form adds a vehicle, which `choose` makes the cockpit's. */
  VehicleEdit: { vehicleId?: string; choose?: boolean } | undefined;
  Tracks: undefined;
  Settings: undefined;
  Safety: undefined;
  Obd: undefined;
  Designs: undefined;
  /** The feature is the locked thing that led here. */
  Paywall: { feature?: ProFeature } | undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

// Gives `useNavigation()` its types everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
