import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Deck } from '@/features/cockpit/Deck';
import { Panel } from '@/features/cockpit/Panel';
import { useStayAwake } from '@/features/cockpit/useStayAwake';
import { designById } from '@/features/designs/designs';
import { usePhoneSource } from '@/hooks/usePhoneSource';
import { useSetting } from '@/hooks/useSettings';
import { colors } from '@/theme';
import { COCKPIT_SCHEMES } from '@/theme/cockpitSchemes';

export function CockpitScreen(): ReactElement {
  usePhoneSource();
  useStayAwake();
  const isFocused = useIsFocused();
  const design = designById(useSetting('designId'));
  const scheme = COCKPIT_SCHEMES[useSetting('schemeIndex')];
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  return (
    <View style={[styles.page, landscape && styles.landscape]} testID="cockpit">
      {isFocused && <StatusBar style={scheme.statusBar} />}
      <Panel design={design} scheme={scheme} landscape={landscape} />
      <Deck landscape={landscape} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  landscape: { flexDirection: 'row' },
});
