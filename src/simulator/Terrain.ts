import type { Random } from './Random';

interface Wave {
  heightM: number;
  perEastM: number;
  perNorthM: number;
  phaseRad: number;
}

export interface Ground {
  altM: number;
  /** Rise per metre. */
  eastGrade: number;
  northGrade: number;
}

const HILL_LENGTHS_M = [1300, 620];

/** Height by position, so that the way back down a slope and each lap over a hill agree. */
export class Terrain {
  private readonly baseAltM: number;
  private readonly eastGrade: number;
  private readonly northGrade: number;
  private readonly hills: Wave[];

  constructor(slopePct: number, uphillRad: number, hillsPct: number, random: Random) {
    this.baseAltM = random.between(5, 900);
    this.eastGrade = (slopePct / 100) * Math.sin(uphillRad);
    this.northGrade = (slopePct / 100) * Math.cos(uphillRad);
    this.hills = (hillsPct === 0 ? [] : HILL_LENGTHS_M).map((lengthM) => {
      const perM = (2 * Math.PI) / (lengthM * random.between(0.8, 1.2));
      const directionRad = uphillRad + random.within(1);
      return {
        heightM: hillsPct / 100 / HILL_LENGTHS_M.length / perM,
        perEastM: perM * Math.sin(directionRad),
        perNorthM: perM * Math.cos(directionRad),
        phaseRad: random.angleRad(),
      };
    });
  }

  at(eastM: number, northM: number): Ground {
    let { eastGrade, northGrade } = this;
    let altM = this.baseAltM + eastGrade * eastM + northGrade * northM;
    for (let i = 0; i < this.hills.length; i++) {
      const { heightM, perEastM, perNorthM, phaseRad } = this.hills[i];
      const angleRad = perEastM * eastM + perNorthM * northM + phaseRad;
      const steepness = heightM * Math.cos(angleRad);
      altM += heightM * Math.sin(angleRad);
      eastGrade += steepness * perEastM;
      northGrade += steepness * perNorthM;
    }
    return { altM, eastGrade, northGrade };
  }
}
