import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { CockpitScreen } from '@/screens/CockpitScreen';
import { GarageScreen } from '@/screens/GarageScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { colors, fonts, sizes, spacing, typography } from '@/theme';
import { COCKPIT } from '@/theme/cockpitSizes';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = { Cockpit: 'speedometer', History: 'time', Garage: 'car-sport' } as const;

export function Tabs(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const landscape = width > height;
  // The bar has a fixed height, so its labels grow only as far as the cockpit's controls do.
  const growth = Math.min(fontScale, COCKPIT.deck.maxFontScale);
  const { fontSize, lineHeight } = typography.small;
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.accentStrong,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: landscape ? 'beside-icon' : 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.medium,
          fontSize: fontSize * growth,
          lineHeight: lineHeight * growth,
        },
        tabBarStyle: {
          height: (landscape ? sizes.target : sizes.tabBar) + insets.bottom,
          paddingTop: landscape ? 0 : spacing.xs,
        },
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={focused ? ICONS[route.name] : `${ICONS[route.name]}-outline`}
            size={sizes.iconLarge}
            color={color}
          />
        ),
      })}
    >
      <Tab.Screen name="Cockpit" component={CockpitScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Garage" component={GarageScreen} />
    </Tab.Navigator>
  );
}
