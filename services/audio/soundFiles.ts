import bass1 from '@/assets/sounds/bass1.wav';
import bass10 from '@/assets/sounds/bass10.wav';
import bass2 from '@/assets/sounds/bass2.wav';
import bass3 from '@/assets/sounds/bass3.wav';
import bass4 from '@/assets/sounds/bass4.wav';
import bass5 from '@/assets/sounds/bass5.wav';
import bass6 from '@/assets/sounds/bass6.wav';
import bass7 from '@/assets/sounds/bass7.wav';
import bass8 from '@/assets/sounds/bass8.wav';
import bass9 from '@/assets/sounds/bass9.wav';
import bassRim from '@/assets/sounds/bassRim.wav';
import bassUnison from '@/assets/sounds/bassUnison.wav';
import click from '@/assets/sounds/click.wav';
import clickAccent from '@/assets/sounds/clickAccent.wav';
import snare from '@/assets/sounds/snare.wav';
import snareBuzz from '@/assets/sounds/snareBuzz.wav';
import snareRim from '@/assets/sounds/snareRim.wav';
import snareShot from '@/assets/sounds/snareShot.wav';
import stickClick from '@/assets/sounds/stickClick.wav';
import tenor1 from '@/assets/sounds/tenor1.wav';
import tenor2 from '@/assets/sounds/tenor2.wav';
import tenor3 from '@/assets/sounds/tenor3.wav';
import tenor4 from '@/assets/sounds/tenor4.wav';
import tenor5 from '@/assets/sounds/tenor5.wav';
import tenor6 from '@/assets/sounds/tenor6.wav';
import tenorRim from '@/assets/sounds/tenorRim.wav';
import type { BySample } from '@/core/sound/samples';

export const SOUND_FILES: BySample<number> = {
  click,
  clickAccent,
  stickClick,
  snare,
  snareShot,
  snareRim,
  snareBuzz,
  tenor1,
  tenor2,
  tenor3,
  tenor4,
  tenor5,
  tenor6,
  tenorRim,
  bass1,
  bass2,
  bass3,
  bass4,
  bass5,
  bass6,
  bass7,
  bass8,
  bass9,
  bass10,
  bassUnison,
  bassRim,
};
