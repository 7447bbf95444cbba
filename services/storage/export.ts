import { levelOf } from '@/core/progress/xp';
import type { Reader } from './folder';
import { readEveryRep } from './history';
import { LIBRARY, readMusic } from './library';
import { PROFILE } from './profile';
import { TOTALS } from './progress';

const EXPORT_FORMAT = 1;

/** A player's profile, progress, own pieces and reps, as JSON. */
export async function exportText(
  reader: Reader,
  player: { userId: string; email: string | null },
): Promise<string> {
  const { saved, edits } = await reader.read(PROFILE);
  const { xpTotal, byChallenge } = await reader.read(TOTALS);
  const ownEntries = (await reader.read(LIBRARY)).filter(
    ({ summary }) => summary.ownerId === player.userId && !summary.deleted,
  );
  return JSON.stringify({
    format: EXPORT_FORMAT,
    profile: { ...player, ...saved, ...edits, xpTotal, level: levelOf(xpTotal) },
    challenges: byChallenge,
    pieces: await Promise.all(
      ownEntries.map(async (entry) => ({ ...entry.summary, ...(await readMusic(reader, entry)) })),
    ),
    reps: await readEveryRep(reader),
  });
}
