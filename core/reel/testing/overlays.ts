import { cornerAt, stepAt } from '../sprites';

/** Each colour is its own name, so that a sprite can be told by it. */
export const LOOK = new Proxy({}, { get: (_, name) => name });

export const spritesIn = ({ sprites }, color) =>
  sprites.filter(({ inks }) => inks.some((ink) => ink.color === color));

export const playheadOf = (overlay) => spritesIn(overlay, 'playhead')[0];

export function playheadXAt(overlay, repSeconds) {
  const playhead = playheadOf(overlay);
  return cornerAt(playhead, stepAt(repSeconds)).x + playhead.width / 2;
}

export const wordsAt = ({ sprites }, repSeconds) =>
  sprites
    .filter((sprite) => cornerAt(sprite, stepAt(repSeconds)))
    .flatMap(({ inks }) => inks.flatMap(({ labels }) => labels.map(({ text }) => text)));
