import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import type { MapProps } from './MapProps';
import { PlainMap } from './PlainMap';
import { hasPlatformMap, PlatformMap } from './PlatformMap';
import { useMapRoom } from './useMapRoom';

/** The platform's map where there is one and its tiles load, and otherwise the plain route. */
export function MapView(props: MapProps): ReactElement {
  const { height } = useMapRoom();
  const available = hasPlatformMap();
  const [plain, setPlain] = useState(!available);
  const fallBack = useCallback(() => setPlain(true), []);
  return (
    <View style={styles.frame}>
      {plain ? (
        <PlainMap {...props} height={height} />
      ) : (
        <PlatformMap {...props} height={height} onTilesFailed={fallBack} />
      )}
      {available && (
        <View style={styles.switch}>
          <IconButton
            icon={plain ? 'map-outline' : 'analytics-outline'}
            label={plain ? 'Show the map' : 'Show the plain route'}
            onPress={() => setPlain(!plain)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.field, borderRadius: radii.control, overflow: 'hidden' },
  switch: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    backgroundColor: colors.card,
    borderRadius: radii.control,
  },
});
