import Constants from 'expo-constants';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import NativeMap, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';

import { MAP, SPEED_COLOURS } from '@/theme/results';

import { routeRuns } from './colouredRoute';
import { routeBounds, type Position } from './fitRoute';
import type { PlatformMapProps } from './MapProps';
import { MarkerDot } from './MarkerDot';

/** Each is a native overlay, and thousands of them stall the map. */
const MAX_POLYLINES = 400;
const REGION_OF_ROUTE = 1.3;
const TILE_TIMEOUT_MS = 6000;
const CENTRED = { x: 0.5, y: 0.5 };

/** Google's map crashes when it mounts without a key. Apple's needs none. */
export const hasPlatformMap = (): boolean =>
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

const coordinateOf = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });

function regionAround(points: Position[]): Region {
  const { plane, widthM, heightM } = routeBounds(points);
  return {
    latitude: plane.originLat,
    longitude: plane.originLon,
    latitudeDelta: (heightM * REGION_OF_ROUTE) / plane.northM(plane.originLat + 1),
    longitudeDelta: (widthM * REGION_OF_ROUTE) / plane.eastM(plane.originLon + 1),
  };
}

export function PlatformMap({
  route,
  marker,
  height,
  onTilesFailed,
}: PlatformMapProps): ReactElement {
  const [region] = useState(() => regionAround(route.points));
  const polylines = useMemo(
    () =>
      routeRuns(route, MAX_POLYLINES).map(({ band, points }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(coordinateOf)}
          strokeColor={SPEED_COLOURS[band]}
          strokeWidth={MAP.routeWidth}
          zIndex={band}
        />
      )),
    [route],
  );

  // No event reports failed tiles, and only Google's map reports loaded ones.
  const [awaitingTiles, setAwaitingTiles] = useState(Platform.OS === 'android');
  useEffect(() => {
    if (!awaitingTiles) return undefined;
    const timer = setTimeout(onTilesFailed, TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [awaitingTiles, onTilesFailed]);

  return (
    <NativeMap
      accessibilityLabel="The route, coloured by speed"
      style={{ height }}
      initialRegion={region}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => setAwaitingTiles(false)}
    >
      {polylines}
      {marker && (
        <Marker coordinate={coordinateOf(marker)} anchor={CENTRED}>
          <MarkerDot />
        </Marker>
      )}
    </NativeMap>
  );
}
