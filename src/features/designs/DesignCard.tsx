import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, ProBadge, Text } from '@/components/ui';
import { useGaugeSetup } from '@/features/gauges/GaugeContext';
import { boxAround } from '@/helpers/geometry';
import { colors, opacities, radii, sizes, spacing } from '@/theme';
import { COCKPIT } from '@/theme/cockpitSizes';

import type { Design } from './cells';
import { DesignView } from './DesignView';

interface Props {
  design: Design;
  width: number;
  chosen: boolean;
  locked: boolean;
  onPress: (design: Design) => void;
}

/** The design's own instruments, laid out at a phone's size and scaled down. */
export const DesignCard = memo(function DesignCard(props: Props): ReactElement {
  const { design, width, chosen, locked, onPress } = props;
  const { scheme } = useGaugeSetup();
  const { preview } = COCKPIT;
  const innerWidth = width - 2 * sizes.focusRing;
  const scale = innerWidth / (preview.width + 2 * preview.padding);
  const height = (preview.height + 2 * preview.padding) * scale;
  return (
    <Pressable
      role="radio"
      aria-label={locked ? `${design.name}, Pro` : design.name}
      aria-checked={chosen}
      onPress={() => onPress(design)}
      style={({ pressed }) => [
        styles.card,
        { width },
        chosen && styles.chosen,
        pressed && styles.pressed,
      ]}
    >
      <View aria-hidden style={[styles.preview, { height, backgroundColor: scheme.panel }]}>
        <View
          style={[
            styles.placed,
            boxAround({ x: innerWidth / 2, y: height / 2 }, preview.width, preview.height),
            { transform: [{ scale }, { scaleX: design.mirrored ? -1 : 1 }] },
          ]}
        >
          <DesignView design={design} width={preview.width} height={preview.height} />
        </View>
      </View>
      <View style={styles.caption}>
        <Text variant="detail" medium style={styles.name}>
          {design.name}
        </Text>
        {locked && <ProBadge />}
        {chosen && <Icon name="checkmark-circle" color={colors.accentStrong} />}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: sizes.focusRing,
    borderRadius: radii.card,
  },
  chosen: { borderColor: colors.accent },
  pressed: { opacity: opacities.pressed },
  preview: { overflow: 'hidden', pointerEvents: 'none' },
  placed: { position: 'absolute' },
  caption: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  name: { flex: 1 },
});
