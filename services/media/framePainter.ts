import type { VideoSample } from 'mediabunny';
import { cornerAt } from '@/core/reel/sprites';
import { type Ink, type Overlay, REEL_HEIGHT, REEL_WIDTH } from '@/core/reel/types';

/** Paints a reel's frames on a browser's canvas. */
export class FramePainter {
  readonly canvas = new OffscreenCanvas(REEL_WIDTH, REEL_HEIGHT);
  private readonly context = this.canvas.getContext('2d')!;

  constructor(private readonly overlay: Overlay) {}

  paint(camera: VideoSample | null, seconds: number): void {
    const { context, overlay } = this;
    // Mirrored, as in the preview.
    context.setTransform(-1, 0, 0, 1, REEL_WIDTH, 0);
    camera?.drawWithFit(context, { fit: 'cover' });
    context.resetTransform();

    for (const sprite of overlay.sprites) {
      const corner = cornerAt(sprite, Math.round(seconds * overlay.stepsPerSecond));
      if (!corner) continue;
      context.save();
      context.beginPath();
      context.rect(0, sprite.clipTop, REEL_WIDTH, sprite.clipBottom - sprite.clipTop);
      context.clip();
      context.translate(corner.x, corner.y);
      for (const ink of sprite.inks) this.paintInk(ink, sprite.pathScale);
      context.restore();
    }
  }

  private paintInk({ color, opacity, path, labels }: Ink, pathScale: number): void {
    const { context } = this;
    context.fillStyle = color;
    context.globalAlpha = opacity;
    context.save();
    context.scale(pathScale, pathScale);
    context.fill(new Path2D(path));
    context.restore();
    for (const { text, x, y, size } of labels) {
      context.font = `${size}px "${this.overlay.fontFamily}"`;
      context.fillText(text, x, y);
    }
  }
}
