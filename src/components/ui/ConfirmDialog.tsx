import type { ReactElement } from 'react';
import Dialog from 'react-native-dialog';

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a step that can't be undone, in the platform's own style. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Dialog.Container visible onRequestClose={onCancel} onBackdropPress={onCancel}>
      <Dialog.Title role="heading">{title}</Dialog.Title>
      <Dialog.Description>{message}</Dialog.Description>
      <Dialog.Button role="button" label={cancelLabel} onPress={() => onCancel()} />
      <Dialog.Button role="button" label={confirmLabel} bold onPress={() => onConfirm()} />
    </Dialog.Container>
  );
}
