declare module 'gifenc' {
  interface FrameOptions {
    /** Red, green and blue from 0 to 255. The first frame's palette serves all later ones. */
    palette?: number[][];
    delay?: number;
  }

  export function GIFEncoder(): {
    writeFrame(pixels: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    bytes(): Uint8Array<ArrayBuffer>;
  };
}
