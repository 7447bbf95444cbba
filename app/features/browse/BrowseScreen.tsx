import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignInPrompt } from '@/app/features/account/SignInPrompt';
import { DrumFilter } from '@/components/ui/DrumFilter';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { Drum } from '@/core/music/types';
import { useSession } from '@/store/session';
import { space } from '@/theme';
import { BlockedSheet } from './components/BlockedSheet';
import { SearchResults } from './components/SearchResults';

export function BrowseScreen(): ReactElement {
  const isGuest = useSession((session) => session.isGuest);
  const [title, setTitle] = useState('');
  const [drum, setDrum] = useState<Drum>();
  const [showsBlocked, setShowsBlocked] = useState(false);
  if (isGuest) {
    return (
      <Screen title="Browse">
        <SignInPrompt icon="magnify" message="Sign in to find music that other drummers share." />
      </Screen>
    );
  }
  return (
    <Screen
      title="Browse"
      scrolls={false}
      actions={
        <IconButton
          icon="account-cancel-outline"
          label="Blocked authors"
          onPress={() => setShowsBlocked(true)}
        />
      }
    >
      <View style={styles.filters}>
        <TextField
          label="Search by title"
          placeholder="How the title starts"
          inputMode="search"
          autoCorrect={false}
          autoComplete="off"
          value={title}
          onChangeText={setTitle}
        />
        <DrumFilter value={drum} onChange={setDrum} />
      </View>
      <SearchResults title={title} drum={drum} />
      {showsBlocked && <BlockedSheet onClose={() => setShowsBlocked(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
});
