import { range } from 'd3-array';

import { clamp, lerp } from '@/engine/math/scalar';

import { textStrokes } from './strokeFont';
import type { ClipPoint, ClipShape } from './VideoExporter';

/** Steps from the background to each colour, which smooth the edges. 32 colours fill a GIF. */
const SHADES = 8;

const channels = (hex: string): number[] =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** Draws round-ended lines straight into palette indices, so that no frame needs quantising. */
export class PaletteCanvas {
  readonly pixels: Uint8Array;
  readonly palette: number[][];

  constructor(
    private readonly width: number,
    private readonly height: number,
    background: string,
    private readonly colours: string[],
  ) {
    this.pixels = new Uint8Array(width * height);
    const ground = channels(background);
    this.palette = colours.flatMap((colour) =>
      range(SHADES).map((shade) =>
        channels(colour).map((full, i) => Math.round(lerp(ground[i], full, shade / (SHADES - 1)))),
      ),
    );
  }

  draw(shapes: ClipShape[]): void {
    for (const shape of shapes) {
      const firstShade = this.colours.indexOf(shape.colour) * SHADES;
      if (shape.kind === 'dot') {
        this.drawSegment(shape.at, shape.at, shape.radius, firstShade);
        continue;
      }
      for (const { points, width } of shape.kind === 'line' ? [shape] : textStrokes(shape)) {
        for (let i = 1; i < points.length; i++) {
          this.drawSegment(points[i - 1], points[i], width / 2, firstShade);
        }
      }
    }
  }

  private drawSegment(from: ClipPoint, to: ClipPoint, radius: number, firstShade: number): void {
    const reach = radius + 0.5;
    const left = Math.max(0, Math.ceil(Math.min(from.x, to.x) - reach));
    const right = Math.min(this.width - 1, Math.max(from.x, to.x) + reach);
    const top = Math.max(0, Math.ceil(Math.min(from.y, to.y) - reach));
    const bottom = Math.min(this.height - 1, Math.max(from.y, to.y) + reach);
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const lengthSquared = dx * dx + dy * dy || 1;

    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const along = clamp(((x - from.x) * dx + (y - from.y) * dy) / lengthSquared, 0, 1);
        const cover = reach - Math.hypot(x - from.x - along * dx, y - from.y - along * dy);
        if (cover <= 0) continue;
        const shade = Math.round(Math.min(cover, 1) * (SHADES - 1));
        const at = y * this.width + x;
        const shadeBelow = this.pixels[at] % SHADES;
        // Two colours can't blend, so the upper one takes the pixel once it covers half of it.
        if (shade > shadeBelow || shade >= SHADES / 2) {
          this.pixels[at] = firstShade + Math.max(shade, shadeBelow);
        }
      }
    }
  }
}
