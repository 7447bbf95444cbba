import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '@/app/navigation/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { COLUMN_WIDTH, space, usePalette } from '@/theme';
import { Banner } from './components/Banner';
import { BookCard } from './components/BookCard';
import { ChallengesCard } from './components/ChallengesCard';
import { RecentCard } from './components/RecentCard';
import { useRecentPieces } from './hooks/useRecentPieces';

export function HomeScreen(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const stack = useStack();
  const isFocused = useIsFocused();
  const recent = useRecentPieces();
  const hasPlayed = recent.length > 0;
  const book = <BookCard recentIds={recent.map(({ lastRep }) => lastRep.pieceId)} />;
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: insets.top, backgroundColor: palette.banner[0] }} />
      <ScrollView bounces={false}>
        <Banner />
        <View style={styles.cards}>
          {hasPlayed ? <RecentCard pieces={recent} /> : book}
          <ChallengesCard />
          {hasPlayed && book}
          <Card flush>
            <Row
              icon="podium"
              title="Leaderboard"
              subtitle="See where your state ranks"
              onPress={() => stack.navigate('Leaderboard')}
            />
          </Card>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  cards: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: space.md,
    padding: space.md,
  },
});
