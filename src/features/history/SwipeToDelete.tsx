import { useRef, type ReactElement, type ReactNode } from 'react';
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
  children: ReactNode;
}

/** The row springs back as soon as it has asked, so a recycled row is never left open. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderAction}
      overshootRight={false}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      containerStyle={styles.container}
      testID="swipe-to-delete"
    >
      {children}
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
