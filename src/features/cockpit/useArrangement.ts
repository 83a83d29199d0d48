import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRecorderStatus } from '@/hooks/useRecorder';
import { COCKPIT } from '@/theme/cockpitSizes';

/** How the panel and the controls share the screen. */
export interface Arrangement {
  /** What is running, if anything. */
  activity: 'file' | 'demo' | 'drive' | null;
  /** The controls lie to the right of the panel instead of below it. */
  landscape: boolean;
  compact: boolean;
  /** On a compact screen, the mode chips give their room to the gauges while something runs. */
  slim: boolean;
  /** The width that the controls take from the panel. */
  deckWidth: number;
}

export function useArrangement(): Arrangement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const activity = useRecorderStatus(({ source, drive }) => {
    if (source === 'file' || source === 'demo') return source;
    return drive === null ? null : 'drive';
  });
  const landscape = width > height;
  const compact = height < COCKPIT.compactBelowHeight;
  const slim = compact && activity !== null;
  const { slimWidth, sideWidth } = COCKPIT.deck;
  const deckWidth = landscape ? (slim ? slimWidth : sideWidth) + insets.right : 0;
  return { activity, landscape, compact, slim, deckWidth };
}
