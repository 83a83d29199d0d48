import type { TemporaryExport } from '@/services/sharing/types';

/** In pixels from the clip's top left corner. */
export interface ClipPoint {
  x: number;
  y: number;
}

/** Colours are written "#RRGGBB". */
export type ClipShape =
  | { kind: 'line'; points: ClipPoint[]; width: number; colour: string }
  | { kind: 'dot'; at: ClipPoint; radius: number; colour: string }
  /** `at` is on the baseline. `size` is the height of a digit. */
  | { kind: 'text'; text: string; at: ClipPoint; size: number; colour: string };

/** What to draw, with nothing about drives or about the file's format. */
export interface Clip {
  title: string;
  width: number;
  height: number;
  background: string;
  /** Drawn once, under every frame. */
  backdrop: ClipShape[];
  frames: { shapes: ClipShape[]; durationMs: number }[];
}

export interface ExportControls {
  /** From 0 to 1. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

export interface VideoExporter {
  /** Resolves to null, leaving no file, when cancelled. */
  exportClip(clip: Clip, controls: ExportControls): Promise<TemporaryExport | null>;
}
