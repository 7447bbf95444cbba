import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { media } from '@/services/media/platform';
import { closeReel, type Review, saveReel, shareReel, useReel } from '@/store/reel';
import { space } from '@/theme';
import { ButtonRow } from './ButtonRow';
import { DiscardButton } from './DiscardButton';
import { ReelFrame } from './ReelFrame';
import { RepNotice } from './RepNotice';

function Earned(): ReactElement | null {
  const result = useReel(({ outcome }) => outcome?.rep?.result);
  if (!result || result.uncounted) return null;
  return (
    <View style={styles.earned}>
      <Text role="heading" variant="headlineMedium">{`Score ${result.scorePct}%`}</Text>
      <Text variant="headlineSmall" tone="brassText">{`+${result.xp} XP`}</Text>
    </View>
  );
}

export function ReviewView({ review }: { review: Review }): ReactElement {
  const { file, gallery } = review;
  const player = useVideoPlayer(file.uri);
  useEffect(() => player.play(), [player]);

  return (
    <View style={styles.view}>
      <ReelFrame>{() => <VideoView player={player} playsInline style={styles.video} />}</ReelFrame>
      <Earned />
      <RepNotice />
      {gallery === 'saved' && (
        <Notice kind="good" message={`Saved to your ${media.galleryName}.`} />
      )}
      {gallery === 'denied' && (
        <Notice message="Tapoff isn't allowed to add to your gallery. You can still share the reel." />
      )}
      {(gallery === 'open' || gallery === 'saving') && (
        <Button
          icon="tray-arrow-down"
          label={`Save to ${media.galleryName}`}
          busy={gallery === 'saving'}
          onPress={() => saveReel(review)}
        />
      )}
      <ButtonRow>
        {gallery === 'saved' ? (
          <Button kind="secondary" icon="video-outline" label="New reel" onPress={closeReel} />
        ) : (
          <DiscardButton />
        )}
        {media.canShare() && (
          <Button
            kind={gallery === 'denied' ? 'primary' : 'secondary'}
            icon="share-variant"
            label="Share"
            onPress={() => shareReel(review)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: space.sm },
  video: { width: '100%', height: '100%' },
  earned: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
