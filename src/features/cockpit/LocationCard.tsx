import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { sizes } from '@/theme';

const WHY = Platform.select({
  web: 'Speed and times come from GPS. Allow location in the browser’s settings for this page.',
  default: 'Speed and times come from GPS. Your position stays on this phone.',
});

export function LocationCard(): ReactElement {
  const { location, requestLocation, openSettings } = usePermissions();
  return (
    <ScrollView style={styles.ownHeight}>
      <Card title="Location required" style={styles.card}>
        <Text variant="detail" tone="secondary">
          {location === 'approximate'
            ? 'Approximate location gives no speed. Turn on precise location for this app.'
            : WHY}
        </Text>
        {location === 'undetermined' ? (
          <Button label="Allow location" onPress={requestLocation} />
        ) : (
          <Button label="Open settings" onPress={openSettings} />
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ownHeight: { flexGrow: 0 },
  card: { width: '100%', maxWidth: sizes.pageWidth, alignSelf: 'center' },
});
