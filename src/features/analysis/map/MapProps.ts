import type { ColouredRoute } from './colouredRoute';
import type { Position } from './fitRoute';

export interface MapProps {
  route: ColouredRoute;
  marker?: Position;
}

export interface PlatformMapProps extends MapProps {
  onTilesFailed: () => void;
}
