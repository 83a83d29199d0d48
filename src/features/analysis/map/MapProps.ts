import type { ColouredRoute } from './colouredRoute';
import type { Position } from './fitRoute';

export interface MapProps {
  route: ColouredRoute;
  marker?: Position;
}

export interface SizedMapProps extends MapProps {
  height: number;
}

export interface PlatformMapProps extends SizedMapProps {
  onTilesFailed: () => void;
}
