import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import type { ConfirmDialogProps } from './ConfirmDialog';
import { Text } from './Text';

/** react-native-dialog needs the phones' system colours, so the web draws its own. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  if (!props.visible) return null;
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <View style={styles.scrim}>
        <Card title={props.title} style={styles.dialog}>
          <Text tone="secondary">{props.message}</Text>
          <View style={styles.buttons}>
            <Button
              variant="plain"
              label={props.cancelLabel ?? 'Cancel'}
              onPress={props.onCancel}
            />
            <Button variant="danger" label={props.confirmLabel} onPress={props.onConfirm} />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: sizes.dialogWidth, padding: spacing.gutter },
  // Cancel comes first in the page, so that it takes the focus.
  buttons: { flexDirection: 'column-reverse', gap: spacing.xs, marginTop: spacing.sm },
});
