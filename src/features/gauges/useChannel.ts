import { useCallback, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { gScaleFor, type GScale } from '@/features/gmeter/gScale';

import { createChannel, shareOf, type Channel, type ChannelName } from './channels';
import { useGaugeSetup } from './GaugeContext';
import { useGlide, useLive } from './useLive';

export function useGScale(): GScale {
  const { vehicleType } = useGaugeSetup();
  return useLive(({ peaks }) => gScaleFor(vehicleType, peaks));
}

export function useChannel(name: ChannelName): Channel {
  const setup = useGaugeSetup();
  const gScale = useGScale();
  return useMemo(() => createChannel(name, setup, gScale), [name, setup, gScale]);
}

/** The channel's place on its scale, from 0 to 1, on the UI thread. */
export function useChannelShare(channel: Channel): SharedValue<number> {
  return useGlide(useCallback((frame) => shareOf(channel, channel.read(frame) ?? 0), [channel]));
}

/** The places of the channel's peaks on its scale. A peak of zero is left out. */
export function usePeakShares(channel: Channel): number[] {
  return useLive((frame) =>
    channel
      .peaks(frame)
      .filter((peak) => peak !== 0)
      .map((peak) => Math.round(shareOf(channel, peak) * 200) / 200),
  );
}
