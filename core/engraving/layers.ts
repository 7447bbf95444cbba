import type { Shape, TextShape } from './types';

/** All that is drawn in one colour. */
interface Layer {
  faint: boolean;
  /** Every outline as one path, to fill by the nonzero rule. */
  d: string;
  texts: TextShape[];
}

function layerOf(shapes: readonly Shape[], faint: boolean): Layer {
  const outlines: string[] = [];
  const texts: TextShape[] = [];
  for (const shape of shapes) {
    if (shape.faint !== faint) continue;
    if (shape.kind === 'path') outlines.push(shape.d);
    else texts.push(shape);
  }
  return { faint, d: outlines.join(''), texts };
}

/** Merges shapes into as few things to draw as can be, from the back to the front. */
export function layersOf(shapes: readonly Shape[]): Layer[] {
  return [layerOf(shapes, true), layerOf(shapes, false)].filter(({ d }) => d);
}
