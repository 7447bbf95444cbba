import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { type EngravedLine, layersOf } from '@/core/engraving';
import { font, usePalette } from '@/theme';

interface Props {
  line: EngravedLine;
  /** The size of a staff space. */
  spacePx: number;
}

export const StaffLine = memo(function StaffLine({ line, spacePx }: Props): ReactElement {
  const { ink, inkFaint } = usePalette();
  return (
    <Svg width={line.width * spacePx} height={line.height * spacePx} aria-hidden>
      {layersOf(line.shapes).map(({ faint, d, texts }) => (
        <G key={String(faint)} fill={faint ? inkFaint : ink}>
          <Path d={d} transform={`scale(${spacePx})`} />
          {/* Text is sized in points: phones space letters badly in a tiny font that is scaled up. */}
          {texts.map(({ text, x, y, size }, i) => (
            <Text
              key={i}
              x={x * spacePx}
              y={y * spacePx}
              fontSize={size * spacePx}
              fontFamily={font.strong}
            >
              {text}
            </Text>
          ))}
        </G>
      ))}
    </Svg>
  );
});
