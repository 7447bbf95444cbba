import { engraveLine, layOutPage } from '..';

export function engraveAll(part, options) {
  const page = layOutPage(part, { widthSpaces: 100, ...options });
  return page.lines.map((_, i) => engraveLine(page, i));
}
