import { XMLParser } from 'fast-xml-parser';
import { partOf } from '@/core/engraving/testing/engrave';
import { measureOf } from '@/core/music/testing/build';
import { partSvg } from './partSvg';

test("an arranger's words stay text in the SVG", () => {
  const part = partOf([measureOf([[4, { text: 'R&L <b>edge</b>\u0007' }]])]);
  const { svg } = new XMLParser({ htmlEntities: true }).parse(
    partSvg(part, { widthSpaces: 60 }),
    true,
  );
  expect(svg.g.g.text).toEqual([1, 'R&L <b>edge</b>']);
});
