import type { ReactElement } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import { LEAD_IN_SECONDS } from '@/core/reel/length';
import { stepAt } from '@/core/reel/sprites';
import type { Overlay } from '@/core/reel/types';
import type { Take } from '@/services/audio/take';
import type { Scene } from '@/store/reelShoot';
import { useTakeClock, useTakeValue } from '../../practice/hooks/useTakeClock';
import { SpriteView } from './SpriteView';

interface Props {
  overlay: Overlay;
  scale: number;
}

interface SpritesProps extends Props {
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

function Moving({ take, ...props }: Props & { take: Take }): ReactElement {
  const clock = useTakeClock(take);
  const fromSeconds = useTakeValue(take, Math.floor);
  return <Sprites {...props} clock={clock} fromSeconds={fromSeconds} />;
}

function Still({ repSeconds, ...props }: Props & { repSeconds: number }): ReactElement {
  const clock = useDerivedValue(() => repSeconds);
  return <Sprites {...props} clock={clock} fromSeconds={repSeconds} />;
}

/** The sprites that go into the video, as they stand in a scene or before the first. */
export function OverlayView({ scene, ...props }: Props & { scene: Scene | null }): ReactElement {
  if (scene?.kind === 'playing') return <Moving {...props} take={scene.take} />;
  if (scene?.kind === 'result') return <Still {...props} {...scene} />;
  return <Still {...props} repSeconds={-LEAD_IN_SECONDS} />;
}
