/** One result in words, as the slip, the garage and the share images show it. */
export interface ResultLine {
  label: string;
  /** Null while the value is hidden behind Pro. */
  value: string | null;
  band?: string;
  detail?: string;
  comparison?: Comparison;
}

export interface Comparison {
  text: string;
  isBest: boolean;
}

export interface ResultSection {
  title: string;
  lines: ResultLine[];
}
