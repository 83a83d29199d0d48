import notifee, { AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';

import { STALE_AFTER_MS, type ActivitySurface } from './types';

const ID = 'drive';
/** expo-location's config plugin makes this drawable. */
const ICON = 'location_foreground_service_icon';

let channelId: string | undefined;

// The library warns of each update in the background unless something listens.
notifee.onBackgroundEvent(() => Promise.resolve());

/** A notification of its own, since changing the location service's text would restart GPS. */
export const activitySurface: ActivitySurface = {
  async show({ state, speed, speedUnit, figure }) {
    channelId ??= await notifee.createChannel({
      id: ID,
      name: 'Live drive',
      importance: AndroidImportance.DEFAULT,
      vibration: false,
    });
    await notifee.displayNotification({
      id: ID,
      title: `${speed} ${speedUnit}`,
      subtitle: state,
      body: figure ? `${figure.label}: ${figure.value}` : state,
      android: {
        channelId,
        smallIcon: ICON,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        localOnly: true,
        visibility: AndroidVisibility.PUBLIC,
        timeoutAfter: STALE_AFTER_MS,
        pressAction: { id: 'default' },
      },
    });
  },
  end: async () => notifee.cancelDisplayedNotification(ID),
};
