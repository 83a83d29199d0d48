import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';

interface Props {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ title, children, style, testID }: Props): ReactElement {
  return (
    <View style={[styles.frame, styles.padded, style]} testID={testID}>
      {title && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A card whose children are rows, edge to edge with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.frame, styles.clipped]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: sizes.hairline,
    borderRadius: radii.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  divider: { height: sizes.hairline, backgroundColor: colors.hairline },
});
