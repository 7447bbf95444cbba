import type { ReactElement } from 'react';
import { INTERRUPTION_REASONS, UNCOUNTED_REASONS } from '@/app/features/practice/reasons';
import { Notice } from '@/components/ui/Notice';
import { useReel } from '@/store/reel';

/** Why the last rep stopped short or earned nothing, if it did. */
export function RepNotice(): ReactElement | null {
  const outcome = useReel((reel) => reel.outcome);
  if (!outcome || outcome.ending === 'uncalibrated') return null;
  const uncounted = outcome.rep?.result.uncounted;
  const reason =
    INTERRUPTION_REASONS[outcome.ending] ?? (uncounted && UNCOUNTED_REASONS[uncounted]);
  return reason ? <Notice kind="caution" message={reason} /> : null;
}
