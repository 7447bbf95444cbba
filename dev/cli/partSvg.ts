import { engraveLine, layersOf, layOutPage, type PageOptions, type Shape } from '@/core/engraving';
import type { Part } from '@/core/music/types';
import { LIGHT } from '@/theme/palette';

const SPACE_PX = 8;
const MARGIN_SPACES = 2;

/** XML can't hold control characters even when they are escaped, so those are left out. */
function escaped(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, '')
    .replace(/[<>&]/g, (letter) => `&#${letter.charCodeAt(0)};`);
}

function lineSvg(shapes: Shape[], top: number): string {
  let svg = `<g transform="translate(${MARGIN_SPACES} ${top.toFixed(3)})">`;
  for (const { faint, d, texts } of layersOf(shapes)) {
    svg += `<g fill="${faint ? LIGHT.inkFaint : LIGHT.ink}"><path d="${d}"/>`;
    for (const { text, x, y, size } of texts) {
      const place = `x="${x.toFixed(2)}" y="${y.toFixed(2)}" font-size="${size.toFixed(2)}"`;
      svg += `<text ${place}>${escaped(text)}</text>`;
    }
    svg += '</g>';
  }
  return `${svg}</g>`;
}

/** A page as one SVG picture. */
export function partSvg(part: Part, options: PageOptions): string {
  const page = layOutPage(part, options);
  const [width, height] = [page.width, page.height].map((size) =>
    Math.ceil(size + 2 * MARGIN_SPACES),
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width * SPACE_PX}" height="${height * SPACE_PX}"`,
    `viewBox="0 0 ${width} ${height}" font-family="Archivo, Arial, sans-serif" font-weight="600">`,
    `<rect width="${width}" height="${height}" fill="${LIGHT.paper}"/>`,
    ...page.lines.map(({ y }, i) => lineSvg(engraveLine(page, i).shapes, MARGIN_SPACES + y)),
    '</svg>\n',
  ].join('\n');
}
