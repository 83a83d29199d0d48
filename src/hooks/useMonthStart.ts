import { startOfMonth } from 'date-fns/startOfMonth';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 30_000;

const currentMonthStart = (): number => startOfMonth(Date.now()).getTime();

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** When the local month began. It turns over while the app stays open. */
export const useMonthStart = (): number => useSyncExternalStore(watchClock, currentMonthStart);
