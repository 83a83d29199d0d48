import type { ReactElement } from 'react';

import { EmptyView, QueryView, Screen } from '@/components/ui';
import { TrackCard } from '@/features/tracks/TrackCard';
import { useTracks } from '@/hooks/useTracks';
import type { StackProps } from '@/navigation/routes';

export function TracksScreen({ navigation }: StackProps<'Tracks'>): ReactElement {
  return (
    <Screen title="Tracks" onBack={navigation.goBack}>
      <QueryView
        query={useTracks()}
        empty={
          <EmptyView
            icon="flag-outline"
            title="No tracks yet"
            message="Drive a closed course in Lap or Bike mode and it’s saved here."
          />
        }
      >
        {(tracks) => tracks.map((track) => <TrackCard key={track.id} track={track} />)}
      </QueryView>
    </Screen>
  );
}
