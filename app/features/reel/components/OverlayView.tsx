import type { ReactElement } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import { useTakeClock } from '@/app/features/practice/hooks/useTakeClock';
import { useTakeValue } from '@/app/features/practice/hooks/useTakeValue';
import { LEAD_IN_SECONDS } from '@/core/reel/length';
import { stepAt } from '@/core/reel/sprites';
import type { Overlay } from '@/core/reel/types';
import type { Take } from '@/services/audio/take';
import type { Scene } from '@/store/reelShoot';
import { SpriteView } from './SpriteView';

interface Drawn {
  overlay: Overlay;
  scale: number;
}

interface SpritesProps extends Drawn {
  clock: DerivedValue<number>;
  fromSeconds: number;
}

/** Sprites are mounted this far ahead, so that a late render delays none. */
const AHEAD_SECONDS = 2;

function Sprites({ overlay, fromSeconds, ...props }: SpritesProps): ReactElement {
  const { sprites, fontFamily } = overlay;
  const [from, until] = [stepAt(fromSeconds), stepAt(fromSeconds + AHEAD_SECONDS)];
  return (
    <>
      {sprites.map(
        (sprite, i) =>
          sprite.firstStep <= until &&
          sprite.lastStep >= from && (
            <SpriteView key={i} {...props} sprite={sprite} fontFamily={fontFamily} />
          ),
      )}
    </>
  );
}

function Moving({ take, ...props }: Drawn & { take: Take }): ReactElement {
  const clock = useTakeClock(take);
  const fromSeconds = useTakeValue(take, Math.floor);
  return <Sprites {...props} clock={clock} fromSeconds={fromSeconds} />;
}

function Still({ repSeconds, ...props }: Drawn & { repSeconds: number }): ReactElement {
  const clock = useDerivedValue(() => repSeconds);
  return <Sprites {...props} clock={clock} fromSeconds={repSeconds} />;
}

interface Props {
  /** Its first moment is shown until the rep starts. */
  opening: Overlay;
  scene: Scene | null;
  scale: number;
}

/** The sprites that go into the video, as they stand now. */
export function OverlayView({ opening, scene, scale }: Props): ReactElement {
  if (scene?.kind === 'playing') return <Moving {...scene} scale={scale} />;
  if (scene?.kind === 'result') return <Still {...scene} scale={scale} />;
  return <Still overlay={opening} repSeconds={-LEAD_IN_SECONDS} scale={scale} />;
}
