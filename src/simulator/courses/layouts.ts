import type { Random } from '../Random';
import type { Corner } from './Loop';

/** Each layout runs clockwise at its main straight, which joins its first two corners. */
type Layout = (lengthM: number, random: Random) => Corner[];

const KART_LEG_GAP_M = 12;

function scaledTo(lengthM: number, corners: Corner[]): Corner[] {
  const perimeterM = corners.reduce((sum, from, i) => {
    const to = corners[(i + 1) % corners.length];
    return sum + Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
  }, 0);
  const scale = lengthM / perimeterM;
  return corners.map(({ eastM, northM, radiusM }) => ({
    eastM: eastM * scale,
    northM: northM * scale,
    radiusM,
  }));
}

/** Corners at rising angles round a centre, so the road can't cross itself. */
const circuit: Layout = (lengthM, random) => {
  const count = Math.round(6 + lengthM / 400 + random.within(1));
  const stepRad = (2 * Math.PI) / (count + 1);
  const roughness = Math.min(0.5, 1.1 * stepRad);
  const stretch = random.between(1, 1.7);
  const widestM = Math.min(110, lengthM / 25);
  const corners = Array.from({ length: count }, (_, i) => {
    const onMainStraight = i < 2;
    const angleRad = (i === 0 ? -1 : i + (onMainStraight ? 0 : random.within(0.25))) * stepRad;
    const dip = i % 2 === 0 ? random.between(0.2, 1) : random.between(0, 0.3);
    const reach = onMainStraight ? 1 : 1 - roughness * dip;
    return {
      eastM: reach * Math.sin(angleRad) * stretch,
      northM: reach * Math.cos(angleRad),
      radiusM: random.between(14, widestM),
    };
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
  const corners = outline.map(([east, north]) => ({
    eastM: east + random.within(0.15),
    northM: north + random.within(0.15),
    radiusM: random.between(15, 45),
  }));
  return scaledTo(lengthM, corners);
};

export const LAYOUTS = {
  circuit: { corners: circuit, lengthsM: [1600, 4200], pitLaneM: 13 },
  kart: { corners: kart, lengthsM: [550, 1100], pitLaneM: 8 },
  figureEight: { corners: figureEight, lengthsM: [1100, 2200], pitLaneM: 13 },
} as const;

export type CourseKind = keyof typeof LAYOUTS;
