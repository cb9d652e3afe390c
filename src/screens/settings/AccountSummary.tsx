import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Member } from '@/stores/authStore';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';

const AVATAR_SIZE = 48;

function getSubtitle(member: Member | undefined): string {
  if (!member) return 'Not signed in';
  return member.isSessionExpired
    ? 'Your sign-in has expired'
    : `Member ID ${member.account.memberId}`;
}

export function AccountSummary({ member }: { member: Member | undefined }) {
  const { navigate } = useAppNavigation();
  const needsSignIn = !member || member.isSessionExpired;

  return (
    <View style={styles.summary}>
      <Avatar name={member?.account.displayName} size={AVATAR_SIZE} />
      <View style={styles.details}>
        <View style={styles.names}>
          <AppText variant="titleSmall" numberOfLines={2}>
            {member?.account.displayName ?? 'Guest'}
          </AppText>
          <AppText variant="bodySmall" color="contentSecondary">
            {getSubtitle(member)}
          </AppText>
        </View>
        {needsSignIn && (
          <RoundedButton label="Sign in" size="small" onPress={() => navigate('SignIn')} />
        )}
        {!needsSignIn && member.account.clubMember && <Badge label="Club member" variant="tonal" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing[12], padding: spacing[12] },
  // The badge or button moves below names that need its room.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing[8],
  },
  names: { ...layoutStyles.fillLine, gap: spacing[2] },
});
