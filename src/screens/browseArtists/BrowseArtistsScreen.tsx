import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TopAppBar } from '@/components/ui/TopAppBar';
import { useServices } from '@/hooks/useServices';
import { selectHasActiveSession } from '@/stores/authStore';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

import { ArtistSearchResults } from './ArtistSearchResults';

/** The server refuses a longer query. */
const MAX_QUERY_LENGTH = 255;

function ArtistSearch() {
  const [text, setText] = useState('');
  return (
    <>
      <SearchField
        label="Search artists"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        style={[layoutStyles.contentColumn, styles.field]}
      />
      <ArtistSearchResults
        query={text.trim()}
        onSelectQuery={(query) => setText(query.slice(0, MAX_QUERY_LENGTH))}
      />
    </>
  );
}

export function BrowseArtistsScreen() {
  const hasActiveSession = useStore(useServices().authStore, selectHasActiveSession);
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <TopAppBar title="Browse artists" />
        {hasActiveSession ? (
          <ArtistSearch />
        ) : (
          <SignInPrompt headline="Sign in to follow artists" />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing[4] },
});
