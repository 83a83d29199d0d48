import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/ui';
import { describeSlip } from '@/features/slip/describeSlip';
import { useOpenPaywall, usePlan } from '@/hooks/usePlan';
import { useSetting } from '@/hooks/useSettings';
import type { DriveDetail } from '@/lib/model';
import { colors, sizes } from '@/theme';
import { SHARE_CARD_MAX_WIDTH } from '@/theme/results';

import { sharedLines } from './sharedLines';
import { TEMPLATES } from './templates';

interface Props {
  drive: DriveDetail;
  /** Gets the view that the image is captured from. */
  imageRef: Ref<View>;
}

export function SharePreview({ drive, imageRef }: Props): ReactElement {
  const plan = usePlan();
  const openPaywall = useOpenPaywall();
  const slip = describeSlip(drive, { units: useSetting('units') });
  const [chosen, setChosen] = useState(0);
  const { Template } = TEMPLATES[chosen];

  return (
    <>
      <Segmented
        label="Template"
        hideLabel
        options={TEMPLATES.map(({ name }, index) => ({
          value: index,
          label: name,
          locked: !plan.allowsTemplate(index),
        }))}
        value={chosen}
        onChange={(index) =>
          plan.allowsTemplate(index) ? setChosen(index) : openPaywall('templates')
        }
      />
      <View style={styles.frame}>
        <View ref={imageRef} collapsable={false} testID="share-image">
          <Template drive={drive} headline={slip.headline} lines={sharedLines(slip, drive.laps)} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: SHARE_CARD_MAX_WIDTH,
    alignSelf: 'center',
    borderColor: colors.hairline,
    borderWidth: sizes.hairline,
  },
});
