import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice, Row, RowGroup, Sheet } from '@/components/ui';

interface Props {
  onClose: () => void;
  /** Null while a drive runs. */
  onOpenRecording: (() => void) | null;
  /** Why the last recording gave no drive. */
  problem: string | null;
}

export function MoreSheet({ onClose, onOpenRecording, problem }: Props): ReactElement {
  const navigation = useNavigation();
  const open = (screen: 'Designs' | 'Settings'): void => {
    onClose();
    navigation.navigate(screen);
  };
  return (
    <Sheet visible title="More" onClose={onClose}>
      {problem !== null && <Notice status="bad" message={problem} />}
      <RowGroup>
        <Row icon="color-palette-outline" title="Choose design" onPress={() => open('Designs')} />
        {onOpenRecording && (
          <Row icon="document-outline" title="Open recording" onPress={onOpenRecording} />
        )}
        <Row icon="settings-outline" title="Settings" onPress={() => open('Settings')} />
      </RowGroup>
    </Sheet>
  );
}
