import { useWindowDimensions } from 'react-native';

import { clamp } from '@/engine/math/scalar';
import { MAP } from '@/theme/results';

/** Keeps the map and the curve in sight together: on a phone held sideways, next to each other. */
export function useMapRoom(): { height: number; isBesideCurve: boolean } {
  const { width, height } = useWindowDimensions();
  const isBesideCurve = width > height && height < MAP.besideCurveBelowHeight;
  const share = isBesideCurve ? MAP.heightBesideCurve : MAP.heightOfWindow;
  return { height: clamp(height * share, MAP.minHeight, MAP.height), isBesideCurve };
}
