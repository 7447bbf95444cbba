import { engraveLine, layOutPage } from '..';
import { measureOf, musicOf } from '../../music/testing/build';

export function partOf(measures, drum = 'snare', fields = {}) {
  return { ...musicOf({ [drum]: measures }).parts[0], ...fields };
}

export function engraveAll(part, options) {
  const page = layOutPage(part, { widthSpaces: 100, ...options });
  return page.lines.map((_, i) => engraveLine(page, i));
}

/** One measure, as `measureOf` takes it, on a line of its own. */
export function engraveMeasure(values, { drum, drumCount, bassDrum, ...fields } = {}) {
  return engraveAll(partOf([measureOf(values, fields)], drum, { drumCount }), { bassDrum })[0];
}

/** The shapes of one role, as boxes measured from the staff's top line. */
export function find({ shapes, staffTop }, role) {
  const tidy = (value) => Math.round(value * 100) / 100 + 0;
  return shapes
    .filter((shape) => shape.role === role)
    .map(({ box, faint, text, d }) => ({
      left: tidy(box.left),
      right: tidy(box.right),
      top: tidy(box.top - staffTop),
      bottom: tidy(box.bottom - staffTop),
      x: tidy((box.left + box.right) / 2),
      y: tidy((box.top + box.bottom) / 2 - staffTop),
      faint,
      text,
      d,
    }));
}
