import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FannedCovers } from '@/components/ui/FannedCovers';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { sizes, spacing } from '@/theme/dimensions';

const COVER_SIZE = 92;
const MESSAGE_MAX_WIDTH = 260;
const SIGN_IN_BUTTON_MIN_WIDTH = 136;

export function WelcomeCard() {
  const { libraryService, libraryStore } = useServices();
  const navigation = useAppNavigation();
  const hasMusicAccess = useStore(libraryStore, (state) => state.musicPermission === 'granted');

  return (
    <Card style={styles.card}>
      <FannedCovers size={COVER_SIZE} />
      <AppText role="heading" variant="headlineSmall" centered style={styles.headline}>
        All your music, one shelf
      </AppText>
      <AppText variant="bodySmall" color="contentSecondary" centered style={styles.message}>
        Play your store purchases and the tracks already on this phone, side by side.
      </AppText>
      <View style={styles.buttons}>
        <RoundedButton
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
          style={styles.signInButton}
        />
        {!hasMusicAccess && (
          <RoundedButton
            label="Allow music access"
            variant="outlined"
            onPress={libraryService.requestMusicAccess}
            style={styles.accessButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    marginHorizontal: spacing.screenMargin,
    marginTop: spacing[16],
    paddingTop: spacing[20],
  },
  headline: { marginTop: spacing[14] },
  message: { maxWidth: MESSAGE_MAX_WIDTH, marginTop: spacing[4] },
  buttons: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing[8],
    marginTop: spacing[16],
  },
  signInButton: { flexGrow: 1, flexBasis: SIGN_IN_BUTTON_MIN_WIDTH },
  accessButton: { flexGrow: 1 },
});
