import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme';

import { Divider } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Shows the back button. */
  onBack?: () => void;
  /** A tab's bar already keeps the page clear of the home bar. */
  inTab?: boolean;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  /** False for a page that holds its own list: the children then fill it, with no gutter. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  subtitle,
  onBack,
  inTab,
  actions,
  scroll = true,
  scrollRef,
  footer,
  children,
  testID,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.page, safeArea]} testID={testID}>
      <View style={[styles.column, styles.header, onBack && styles.headerWithBack]}>
        {onBack && <IconButton icon="chevron-back" label="Go back" onPress={onBack} />}
        <View style={styles.fill}>
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="detail" tone="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && (
          <>
            <Divider />
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.pageWidth, alignSelf: 'center' },
  header: {
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  headerWithBack: { paddingLeft: spacing.xs, paddingVertical: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
