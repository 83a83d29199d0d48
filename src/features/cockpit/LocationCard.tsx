import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { sizes } from '@/theme';

export function LocationCard(): ReactElement {
  const { location, requestLocation, openSettings } = usePermissions();
  return (
    <ScrollView contentContainerStyle={styles.centred}>
      <Card title="Location required" style={styles.card}>
        <Text variant="detail" tone="secondary">
          {location === 'approximate'
            ? 'Approximate location gives no speed. Turn on precise location for this app.'
            : 'Speed and times come from GPS. Your position stays on this phone.'}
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
  centred: { flexGrow: 1, justifyContent: 'center' },
  card: { width: '100%', maxWidth: sizes.pageWidth, alignSelf: 'center' },
});
