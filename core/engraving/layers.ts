import type { Shape, TextShape } from './types';

/** All that is drawn in one colour. */
export interface Layer {
  faint: boolean;
  /** Every outline as one path, to fill by the nonzero rule. */
  d: string;
  texts: TextShape[];
}

/** Merges shapes into as few things to draw as can be, from the back to the front. */
export function layersOf(shapes: readonly Shape[]): Layer[] {
  const faint: Layer = { faint: true, d: '', texts: [] };
  const full: Layer = { faint: false, d: '', texts: [] };
  for (const shape of shapes) {
    const layer = shape.faint ? faint : full;
    if (shape.kind === 'path') layer.d += shape.d;
    else layer.texts.push(shape);
  }
  return faint.d ? [faint, full] : [full];
}
