import type { Random } from '../Random';
import { Loop, type Corner } from './Loop';
import { windingOutline } from './winding';

/** Each layout runs clockwise at its main straight, which joins its first two corners. */
type Layout = (lengthM: number, random: Random) => Corner[];

const KART_LEG_GAP_M = 12;

const scaled = (corners: Corner[], placeScale: number, radiusScale: number): Corner[] =>
  corners.map(({ eastM, northM, radiusM }) => ({
    eastM: eastM * placeScale,
    northM: northM * placeScale,
    radiusM: radiusM * radiusScale,
  }));

/** First by moving the corners, so that their radii stay near what was asked for. */
function scaledTo(lengthM: number, corners: Corner[]): Corner[] {
  const near = scaled(corners, lengthM / new Loop(corners).lengthM, 1);
  const scale = lengthM / new Loop(near).lengthM;
  return scaled(near, scale, scale);
}

const circuit: Layout = (lengthM, random) => {
  const count = Math.round(7 + lengthM / 400 + random.within(1));
  const widestM = Math.min(90, lengthM / 25);
  const corners = windingOutline(count, lengthM, random).map((point, i) => {
    const isSweeper = i > 1 && random.chance(0.3);
    const isOnMainStraight = i < 2;
    const radiusM = random.between(14, isOnMainStraight ? widestM / 2 : widestM);
    return { ...point, radiusM: radiusM * (isSweeper ? 3 : 1) };
  });
  return scaledTo(lengthM, corners);
};

/** A straight, then a comb of hairpins whose legs run side by side. */
const kart: Layout = (lengthM, random) => {
  const hairpins = Math.max(2, Math.round(lengthM / 220));
  const combM = (2 * hairpins - 1) * KART_LEG_GAP_M;
  const widthM = combM + random.between(50, 70);
  const depthM = Math.max(45, (lengthM - 2 * widthM) / (2 * hairpins) + 15);
  const corner = (eastM: number, southM: number, radiusM = KART_LEG_GAP_M / 2): Corner => ({
    eastM,
    northM: -southM,
    radiusM,
  });
  const corners = [corner(0, 0, random.between(8, 14)), corner(widthM, 0, random.between(8, 14))];
  for (let leg = 0; leg < 2 * hairpins - 2; leg++) {
    const eastM = widthM - leg * KART_LEG_GAP_M;
    const southM = leg % 2 === 0 ? depthM - random.between(0, 10) : random.between(12, 22);
    corners.push(corner(eastM, southM), corner(eastM - KART_LEG_GAP_M, southM));
  }
  corners.push(
    corner(widthM - combM + KART_LEG_GAP_M, depthM, 10),
    corner(random.between(0, 20), depthM * random.between(0.7, 1), random.between(10, 16)),
  );
  return corners;
};

const figureEight: Layout = (lengthM, random) => {
  const outline = [
    [-1.1, 2],
    [1.1, 2],
    [1, 0.9],
    [-1, -0.9],
    [-0.7, -1.9],
    [0.7, -1.9],
    [1, -0.9],
    [-1, 0.9],
  ];
  const unitM = lengthM / 13;
  const corners = outline.map(([east, north]) => ({
    eastM: (east + random.within(0.15)) * unitM,
    northM: (north + random.within(0.15)) * unitM,
    radiusM: random.between(15, 45),
  }));
  return scaledTo(lengthM, corners);
};

/** `swerveM` is the road that it takes to swing wide. */
export const LAYOUTS = {
  circuit: { corners: circuit, lengthsM: [1600, 4200], pitLaneM: 13, pitMps: 16, swerveM: 90 },
  kart: { corners: kart, lengthsM: [550, 1100], pitLaneM: 8, pitMps: 7, swerveM: 35 },
  figureEight: {
    corners: figureEight,
    lengthsM: [1100, 2200],
    pitLaneM: 13,
    pitMps: 16,
    swerveM: 90,
  },
} as const;

export type CourseKind = keyof typeof LAYOUTS;
