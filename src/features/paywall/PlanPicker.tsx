import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { Offers, PlanId } from '@/lib/billing';
import { colors, opacities, radii, sizes, spacing } from '@/theme';

interface Props {
  offers: Offers;
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

export function PlanPicker({ offers: { yearly, lifetime }, value, onChange }: Props): ReactElement {
  const plans = [
    {
      id: 'yearly',
      name: 'Yearly',
      price: yearly.price,
      terms: yearly.trialEligible ? `Per year, after ${yearly.trialDays} days free` : 'Per year',
    },
    { id: 'lifetime', name: 'Lifetime', price: lifetime.price, terms: 'Pay once' },
  ] as const;
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map(({ id, name, price, terms }) => (
        <Pressable
          key={id}
          role="radio"
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={({ pressed }) => [
            styles.plan,
            id === value && styles.chosen,
            pressed && styles.pressed,
          ]}
        >
          <Icon
            name={id === value ? 'radio-button-on' : 'radio-button-off'}
            size={sizes.iconLarge}
            color={id === value ? colors.accent : colors.outline}
          />
          <View style={styles.words}>
            <Text medium>{name}</Text>
            <Text variant="detail" tone="secondary">
              {terms}
            </Text>
          </View>
          <Text variant="heading" tabular>
            {price}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: sizes.hairline,
    borderRadius: radii.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  pressed: { opacity: opacities.pressed },
  words: { flex: 1 },
});
