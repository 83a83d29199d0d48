import type { ReactElement } from 'react';

import { Row, SwitchRow } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';

/** The app's own switch, unless the system has refused motion, which no switch here can undo. */
export function MotionRow(): ReactElement {
  const { motion, requestMotion, openSettings } = usePermissions();
  const isAllowed = useSetting('motionAllowed');
  const changeSettings = useChangeSettings();
  if (motion === 'denied') {
    return (
      <Row
        title="Allow motion in the phone’s settings"
        subtitle="Until then, times come from GPS alone and G-forces are unavailable."
        onPress={() => {
          changeSettings({ motionAllowed: true });
          void openSettings();
        }}
      />
    );
  }
  return (
    <SwitchRow
      title="Use motion sensors"
      subtitle="Turn off if the phone isn’t in a firm holder. It then times by GPS alone."
      value={isAllowed}
      onChange={(motionAllowed) => {
        changeSettings({ motionAllowed });
        if (motionAllowed && motion === 'undetermined') void requestMotion();
      }}
    />
  );
}
