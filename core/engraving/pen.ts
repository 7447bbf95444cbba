import { decimalText } from './decimalText';
import { type GlyphName, glyphOf } from './glyphs';
import { THICKNESS } from './metrics';
import { ASCENT, DESCENT, textWidth } from './text';
import type { Box, PathShape, Role, Shape } from './types';

type Point = readonly [x: number, y: number];

function union(a: Box, b: Box): Box {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}

/**
 * Takes positions on a full-size staff whose top line is y = 0, and adds shapes in the line's own.
 * Outlines run anticlockwise, as the music symbols do, so overlaps in one path stay filled.
 */
export class Pen {
  constructor(
    private readonly scale: number,
    private readonly lineTop: number,
    readonly shapes: Shape[] = [],
    private readonly faint = false,
  ) {}

  faintIf(faint: boolean): Pen {
    return faint === this.faint ? this : new Pen(this.scale, this.lineTop, this.shapes, faint);
  }

  lineY(y: number): number {
    return (y - this.lineTop) * this.scale;
  }

  glyph(role: Role, name: GlyphName, x: number, y: number, size = 1): void {
    const glyph = glyphOf(name, size * this.scale);
    const box = this.box(x, y, x, y);
    box.left += glyph.left;
    box.top += glyph.top;
    box.right += glyph.right;
    box.bottom += glyph.bottom;
    this.path(role, x, y, glyph.outline, box);
  }

  glyphRow(role: Role, names: readonly GlyphName[], left: number, y: number, size = 1): void {
    let x = left;
    for (const name of names) {
      this.glyph(role, name, x, y, size);
      x += glyphOf(name, size).advance;
    }
    this.joinLast(names.length);
  }

  /** Makes one shape of the last few outlines, which are parts of one mark. */
  joinLast(count: number): void {
    if (count < 2) return;
    const parts = this.shapes.splice(-count) as PathShape[];
    this.shapes.push(parts.reduce((a, b) => ({ ...a, box: union(a.box, b.box), d: a.d + b.d })));
  }

  rectangle(role: Role, left: number, top: number, width: number, height: number): void {
    const down = decimalText(height * this.scale);
    const outline = `l0 ${down}l${decimalText(width * this.scale)} 0l0 -${down}z`;
    this.path(role, left, top, outline, this.box(left, top, left + width, top + height));
  }

  /** A sloping band with upright ends, from left to right. */
  band(role: Role, [x1, y1]: Point, [x2, y2]: Point, thickness: number): void {
    const half = thickness / 2;
    const down = decimalText(thickness * this.scale);
    const outline = `l0 ${down}l${this.step(x2 - x1, y2 - y1)}l0 -${down}z`;
    const box = this.box(x1, Math.min(y1, y2) - half, x2, Math.max(y1, y2) + half);
    this.path(role, x1, y1 - half, outline, box);
  }

  /** A tie or slur from left to right, which hangs `sag` below its ends. */
  arc(role: Role, [x1, y1]: Point, [x2, y2]: Point, sag: number): void {
    const curve = (dx: number, dy: number, depth: number): string => {
      // A cubic reaches three quarters of the way to its handles.
      const handle = (share: number): string => this.step(dx * share, dy * share + depth / 0.75);
      return `c${handle(0.2)} ${handle(0.8)} ${this.step(dx, dy)}`;
    };
    const outline = `${curve(x2 - x1, y2 - y1, sag)}${curve(x1 - x2, y1 - y2, sag - THICKNESS.tie)}z`;
    this.path(role, x1, y1, outline, this.box(x1, Math.min(y1, y2), x2, Math.max(y1, y2) + sag));
  }

  text(role: Role, text: string, x: number, y: number, size: number): void {
    this.shapes.push({
      kind: 'text',
      role,
      box: this.box(x, y - ASCENT * size, x + textWidth(text, size), y + DESCENT * size),
      faint: this.faint,
      text,
      x: x * this.scale,
      y: this.lineY(y),
      size: size * this.scale,
    });
  }

  private path(role: Role, x: number, y: number, outline: string, box: Box): void {
    const d = `M${this.step(x, y - this.lineTop)}${outline}`;
    this.shapes.push({ kind: 'path', role, box, faint: this.faint, d });
  }

  private step(dx: number, dy: number): string {
    return `${decimalText(dx * this.scale)} ${decimalText(dy * this.scale)}`;
  }

  private box(left: number, top: number, right: number, bottom: number): Box {
    return {
      left: left * this.scale,
      top: this.lineY(top),
      right: right * this.scale,
      bottom: this.lineY(bottom),
    };
  }
}
