import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconContainer } from '@/components/ui/IconContainer';
import { InlineAction } from '@/components/ui/InlineAction';
import { InlineBanner } from '@/components/ui/InlineBanner';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { useServices } from '@/hooks/useServices';
import { sizes, spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { useWindowLayout } from '@/theme/useWindowLayout';

const ICON_CONTAINER_SIZE = 40;
const MIN_MESSAGE_WIDTH = 100;
const REFUSAL_MESSAGE = 'Allow music access to see your other tracks';

interface PermissionCardProps {
  message: string;
  action: Pick<ComponentProps<typeof RoundedButton>, 'label' | 'aria-label' | 'onPress'>;
  children?: ReactNode;
}

function PermissionCard({ message, action, children }: PermissionCardProps) {
  const { fontScale } = useWindowLayout();
  return (
    <Card variant="group" style={[styles.notice, styles.card]}>
      <IconContainer icon={Smartphone} size={ICON_CONTAINER_SIZE} iconSize={sizes.iconRow} />
      <View style={[styles.texts, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <AppText variant="labelLarge">{message}</AppText>
        {children}
      </View>
      <RoundedButton {...action} size="small" />
    </Card>
  );
}

/** Explains why the device tracks are missing, and offers the way to get them. */
export function DeviceMusicNotice() {
  const { libraryStore, libraryService } = useServices();
  const { openPermissionSettings, requestMusicAccess, scanDevice } = libraryService;
  const permission = useStore(libraryStore, (state) => state.musicPermission);
  const hasQueryFailed = useStore(libraryStore, (state) => state.deviceQueryStatus === 'failed');

  if (hasQueryFailed) {
    return (
      <InlineBanner
        kind="error"
        message="Couldn't read the music on this phone"
        action={{ label: 'Try again', onPress: scanDevice }}
        style={styles.notice}
      />
    );
  }

  switch (permission) {
    case 'granted':
      return null;
    case 'undetermined':
      return (
        <PermissionCard
          message="Play the music that is already on this phone"
          action={{
            label: 'Allow',
            'aria-label': 'Allow music access',
            onPress: requestMusicAccess,
          }}
        />
      );
    case 'denied':
      return (
        <PermissionCard
          message={REFUSAL_MESSAGE}
          action={{ label: 'Settings', onPress: openPermissionSettings }}
        >
          <InlineAction label="Ask again" onPress={requestMusicAccess} />
        </PermissionCard>
      );
    case 'blocked':
      return (
        <PermissionCard
          message={REFUSAL_MESSAGE}
          action={{ label: 'Settings', onPress: requestMusicAccess }}
        />
      );
  }
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screenMargin, marginVertical: spacing[8] },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing[12],
    padding: spacing[12],
  },
  texts: { ...layoutStyles.fillLine, alignItems: 'flex-start', gap: spacing[2] },
});
