import { writeExport } from '@/services/sharing/temporaryExports';

import type { VideoExporter } from './VideoExporter';

/** Writes a text file that describes the clip, for work that doesn't need its pixels. */
export const stubVideoExporter: VideoExporter = {
  async exportClip({ title, width, height, frames }, { onProgress, signal }) {
    if (signal.aborted) return null;
    const file = await writeExport(title, 'txt', [
      `${frames.length} frames of ${width}x${height}\n`,
    ]);
    onProgress(1);
    return file;
  },
};
