import { lerp, wrapAngle } from '@/engine/math/scalar';

import type { Pose } from '../driving/Chassis';

export interface Corner {
  eastM: number;
  northM: number;
  /** Shrunk if the straights beside it are too short. */
  radiusM: number;
}

interface LoopPoint extends Pose {
  curvaturePerM: number;
}

/** A straight or an arc. */
interface Piece extends LoopPoint {
  startM: number;
  lengthM: number;
}

function along(piece: LoopPoint, distanceM: number): LoopPoint {
  const { curvaturePerM } = piece;
  const halfTurnRad = (curvaturePerM * distanceM) / 2;
  const chordM = curvaturePerM === 0 ? distanceM : (2 * Math.sin(halfTurnRad)) / curvaturePerM;
  return {
    eastM: piece.eastM + chordM * Math.sin(piece.headingRad + halfTurnRad),
    northM: piece.northM + chordM * Math.cos(piece.headingRad + halfTurnRad),
    headingRad: piece.headingRad + 2 * halfTurnRad,
    curvaturePerM,
  };
}

/** A closed centre line: a polygon with its corners rounded. */
export class Loop {
  readonly pieces: Piece[] = [];
  readonly lengthM: number;
  /** From the first corner to the second. Distance 0 is at its middle. */
  readonly mainStraightM: number;
  private latest = 0;

  constructor(corners: readonly Corner[]) {
    const at = <Item>(items: readonly Item[], i: number): Item =>
      items[(i + items.length) % items.length];
    const edges = corners.map((from, i) => {
      const to = at(corners, i + 1);
      const [eastM, northM] = [to.eastM - from.eastM, to.northM - from.northM];
      return { lengthM: Math.hypot(eastM, northM), headingRad: Math.atan2(eastM, northM) };
    });
    const bends = corners.map(({ radiusM }, i) => {
      const [entry, exit] = [at(edges, i - 1), edges[i]];
      const turnRad = wrapAngle(exit.headingRad - entry.headingRad);
      const tangent = Math.abs(Math.tan(turnRad / 2));
      const cutM = Math.min(radiusM * tangent, entry.lengthM / 2, exit.lengthM / 2);
      return { turnRad, cutM, radiusM: cutM / tangent };
    });
    const straightM = (i: number): number =>
      edges[i].lengthM - bends[i].cutM - at(bends, i + 1).cutM;

    this.mainStraightM = straightM(0);
    const share = (bends[0].cutM + this.mainStraightM / 2) / edges[0].lengthM;
    let pose: Pose = {
      eastM: lerp(corners[0].eastM, corners[1].eastM, share),
      northM: lerp(corners[0].northM, corners[1].northM, share),
      headingRad: edges[0].headingRad,
    };
    let startM = 0;
    const add = (lengthM: number, curvaturePerM: number): void => {
      if (!(lengthM > 1e-9)) return;
      const piece = { ...pose, curvaturePerM, startM, lengthM };
      this.pieces.push(piece);
      pose = along(piece, lengthM);
      startM += lengthM;
    };
    add(this.mainStraightM / 2, 0);
    for (let i = 1; i <= corners.length; i++) {
      const { turnRad, radiusM } = at(bends, i);
      add(Math.abs(turnRad) * radiusM, Math.sign(turnRad) / radiusM);
      add(i < corners.length ? straightM(i) : this.mainStraightM / 2, 0);
    }
    this.lengthM = startM;
  }

  /** Into 0 up to the length. */
  wrap(distanceM: number): number {
    return distanceM - this.lengthM * Math.floor(distanceM / this.lengthM);
  }

  /** The search starts from the last answer, since a driver asks about nearby places. */
  pieceIndexAt(distanceM: number): number {
    const { pieces } = this;
    const wrappedM = this.wrap(distanceM);
    let i = this.latest;
    while (i > 0 && pieces[i].startM > wrappedM) i -= 1;
    while (i < pieces.length - 1 && pieces[i + 1].startM <= wrappedM) i += 1;
    return (this.latest = i);
  }

  /** `rightM` moves the point off the centre line. */
  pointAt(distanceM: number, rightM = 0): LoopPoint {
    const piece = this.pieces[this.pieceIndexAt(distanceM)];
    const point = along(piece, this.wrap(distanceM) - piece.startM);
    if (rightM !== 0) {
      point.eastM += rightM * Math.cos(point.headingRad);
      point.northM -= rightM * Math.sin(point.headingRad);
    }
    return point;
  }
}
