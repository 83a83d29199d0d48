import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Segmented } from '@/components/ui';
import { clamp } from '@/engine/math/scalar';
import { GaugeContext, type GaugeSetup } from '@/features/gauges/GaugeContext';
import { useOpenPaywall, usePlan } from '@/hooks/usePlan';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import { sizes, spacing } from '@/theme';
import { COCKPIT_SCHEMES } from '@/theme/cockpitSchemes';
import { COCKPIT } from '@/theme/cockpitSizes';

import type { Design } from './cells';
import { DesignCard } from './DesignCard';
import { designById, DESIGNS } from './designs';
import { sampleFeed } from './sampleFeed';

function usePreviewSetup(schemeIndex: number): GaugeSetup {
  const mode = useSetting('mode');
  const units = useSetting('units');
  const entrySpeedMps = useSetting('entrySpeedMps');
  const feed = useMemo(() => sampleFeed(mode), [mode]);
  return useMemo(
    () => ({
      feed,
      mode,
      units,
      entrySpeedMps,
      scheme: COCKPIT_SCHEMES[schemeIndex],
      fontScale: 1,
      vehicleType: 'car',
      driveStartS: 0,
      lastMeasurements: [],
      timesHidden: false,
    }),
    [feed, mode, units, entrySpeedMps, schemeIndex],
  );
}

function useGrid(): { columns: number; cardWidth: number } {
  const insets = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  const room = Math.min(pageWidth, sizes.pageWidth) - 2 * spacing.gutter + spacing.md;
  const { minCardWidth, maxColumns } = COCKPIT.preview;
  const columns = clamp(Math.floor(room / (minCardWidth + spacing.md)), 2, maxColumns);
  return { columns, cardWidth: Math.floor(room / columns) - spacing.md };
}

/** Every design in the active mode. A locked scheme can be looked at before it is bought. */
export function DesignGallery(): ReactElement {
  const chosen = designById(useSetting('designId'));
  const chosenScheme = useSetting('schemeIndex');
  const [shownScheme, setShownScheme] = useState(chosenScheme);
  const plan = usePlan();
  const changeSettings = useChangeSettings();
  const openPaywall = useOpenPaywall();
  const setup = usePreviewSetup(shownScheme);
  const { columns, cardWidth } = useGrid();

  const showScheme = (schemeIndex: number): void => {
    setShownScheme(schemeIndex);
    if (plan.allowsLook(chosen.id, schemeIndex))
      changeSettings({ designId: chosen.id, schemeIndex });
  };
  const choose = useCallback(
    ({ id }: Design) =>
      plan.allowsLook(id, shownScheme)
        ? changeSettings({ designId: id, schemeIndex: shownScheme })
        : openPaywall('designs'),
    [changeSettings, openPaywall, plan, shownScheme],
  );

  return (
    <GaugeContext value={setup}>
      <View style={styles.schemes}>
        <Segmented
          label="Colour scheme"
          hideLabel
          value={shownScheme}
          onChange={showScheme}
          options={COCKPIT_SCHEMES.map(({ name }, value) => ({
            value,
            label: name,
            locked: !plan.allowsLook(chosen.id, value),
          }))}
        />
      </View>
      <FlatList
        key={columns}
        role="radiogroup"
        aria-label="Design"
        data={DESIGNS}
        numColumns={columns}
        initialNumToRender={3}
        contentContainerStyle={styles.list}
        columnWrapperStyle={styles.row}
        renderItem={({ item }) => (
          <DesignCard
            design={item}
            width={cardWidth}
            chosen={item === chosen && shownScheme === chosenScheme}
            locked={!plan.allowsLook(item.id, shownScheme)}
            onPress={choose}
          />
        )}
      />
    </GaugeContext>
  );
}

const styles = StyleSheet.create({
  schemes: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  row: { gap: spacing.md },
});
