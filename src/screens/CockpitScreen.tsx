import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Deck } from '@/features/cockpit/Deck';
import { Panel } from '@/features/cockpit/Panel';
import { useArrangement } from '@/features/cockpit/useArrangement';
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
  const arrangement = useArrangement();
  return (
    <View style={[styles.page, arrangement.landscape && styles.landscape]} testID="cockpit">
      {isFocused && <StatusBar style={scheme.statusBar} />}
      <Panel design={design} scheme={scheme} arrangement={arrangement} />
      <Deck arrangement={arrangement} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  landscape: { flexDirection: 'row' },
});
