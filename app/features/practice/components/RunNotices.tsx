import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AudioNotices } from '@/app/features/calibration/AudioNotices';
import { Notice } from '@/components/ui/Notice';
import { hasNotes } from '@/core/timeline/strokes';
import { useRun } from '@/store/practiceRun';
import { keepReps, useUnsavedReps } from '@/store/practiceSaving';
import { space } from '@/theme';
import type { Practice } from '../hooks/usePractice';
import { INTERRUPTION_REASONS, UNCOUNTED_REASONS } from '../reasons';

function useRunNotice({ part, setup }: Practice): ComponentProps<typeof Notice> | null {
  const { ending, uncounted, rep, ladder } = useRun();
  const unsaved = useUnsavedReps();
  if (unsaved.reps.length > 0) {
    const action = { label: 'Try again', onPress: keepReps };
    return { kind: 'bad', message: `Couldn't save your rep. ${unsaved.reason}`, action };
  }
  const interruption = ending && INTERRUPTION_REASONS[ending];
  if (interruption) return { kind: 'caution', message: interruption };
  if (!hasNotes(part, setup)) return { message: UNCOUNTED_REASONS.noNotes };
  if (ladder?.move === 'top') {
    return {
      kind: 'good',
      icon: 'flag-checkered',
      message: `Clean at ${ladder.tempo}: top of the ladder.`,
    };
  }
  const isUnexplained = uncounted && uncounted !== 'noNotes' && ending !== 'uncalibrated';
  return isUnexplained && !rep ? { kind: 'caution', message: UNCOUNTED_REASONS[uncounted] } : null;
}

/** What the player should know about the last rep, and about the sound. */
export function RunNotices({ practice }: { practice: Practice }): ReactElement {
  const notice = useRunNotice(practice);
  const hasResult = useRun(({ rep }) => rep !== null);
  return (
    <>
      {notice && (
        <View style={styles.notice}>
          <Notice {...notice} />
        </View>
      )}
      <AudioNotices advises={!notice && !hasResult} style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
