import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui';
import { colors, radii, sizes, statusColors } from '@/theme';
import { SWIPE_ACTION_WIDTH } from '@/theme/results';

const renderAction = (): ReactElement => (
  <View style={styles.action}>
    <Icon name="trash-outline" size={sizes.iconLarge} color={colors.onAccent} />
  </View>
);

interface Props {
  /** Opens the confirm step. */
  onDelete: () => void;
  /** In a browser a swipe ends in a click, which the row should ignore. */
  children: (swiping: boolean) => ReactNode;
}

/** The row springs back as soon as it has asked, so a recycled row is never left open. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      containerStyle={styles.container}
      testID="swipe-to-delete"
    >
      {children(swiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  action: {
    width: SWIPE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: statusColors.bad.fill,
    borderRadius: radii.card,
  },
});
