import { GIFEncoder } from 'gifenc';

import { writeExport } from '@/services/sharing/temporaryExports';
import { letScreenUpdate } from '@/services/timers/letScreenUpdate';

import { PaletteCanvas } from './PaletteCanvas';
import type { VideoExporter } from './VideoExporter';

/** An animated GIF plays everywhere and needs no native video library. */
export const gifVideoExporter: VideoExporter = {
  async exportClip(clip, { onProgress, signal }) {
    const { width, height, backdrop, frames } = clip;
    const allShapes = [...backdrop, ...frames.flatMap((frame) => frame.shapes)];
    const colours = [...new Set(allShapes.map((shape) => shape.colour))];
    const canvas = new PaletteCanvas(width, height, clip.background, colours);
    canvas.draw(backdrop);
    const backdropPixels = canvas.pixels.slice();

    const encoder = GIFEncoder();
    for (const [index, frame] of frames.entries()) {
      canvas.pixels.set(backdropPixels);
      canvas.draw(frame.shapes);
      encoder.writeFrame(canvas.pixels, width, height, {
        palette: index === 0 ? canvas.palette : undefined,
        delay: frame.durationMs,
      });
      onProgress((index + 1) / frames.length);
      await letScreenUpdate();
      if (signal.aborted) return null;
    }
    encoder.finish();
    return writeExport(clip.title, 'gif', [encoder.bytes()]);
  },
};
