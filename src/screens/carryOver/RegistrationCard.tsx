import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InlineBanner } from '@/components/ui/InlineBanner';
import { RoundedButton } from '@/components/ui/RoundedButton';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/dimensions';
import { layoutStyles } from '@/theme/layoutStyles';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { RegistrationSlots } from './RegistrationSlots';
import type { RegistrationStatus } from './useRegistration';

interface RegistrationCardProps {
  status: RegistrationStatus;
  onRegisterPress: () => void;
}

export function RegistrationCard({ status, onRegisterPress }: RegistrationCardProps) {
  const { carryOverStore, linkService } = useServices();
  const { usedSlotCount, slotLimit, deviceRegistered } = useStore(carryOverStore);
  const { hasLargeText } = useWindowLayout();
  const isAtLimit = !deviceRegistered && usedSlotCount >= slotLimit;

  return (
    <Card style={styles.card}>
      <View style={!hasLargeText && styles.headingRow}>
        <View style={[styles.titles, !hasLargeText && layoutStyles.fill]}>
          <AppText role="heading" variant="titleLarge">
            Phones registered
          </AppText>
          <AppText variant="bodySmall" color="contentSecondary">
            {`Bring your feature-phone songs to up to ${slotLimit}\u00A0smartphones at 320k.`}
          </AppText>
        </View>
        <AppText
          variant="displayLarge"
          aria-label={`${usedSlotCount} of ${slotLimit}`}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {`${usedSlotCount}/${slotLimit}`}
        </AppText>
      </View>
      <RegistrationSlots
        usedSlotCount={usedSlotCount}
        slotLimit={slotLimit}
        deviceRegistered={deviceRegistered}
      />
      {status === 'limitReached' && isAtLimit && (
        <InlineBanner
          kind="error"
          message={`This service is already used on ${slotLimit} phones`}
          action={{ label: 'Help', onPress: () => linkService.openStorePage('carryOverHelp') }}
        />
      )}
      {status === 'failed' && !deviceRegistered && (
        <InlineBanner kind="error" message="Couldn't register this phone, try again" />
      )}
      {!deviceRegistered && (
        <RoundedButton
          label="Register this phone"
          variant={isAtLimit ? 'outlined' : 'filled'}
          busy={status === 'pending'}
          onPress={onRegisterPress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing[14], marginHorizontal: spacing.screenMargin, marginTop: spacing[4] },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing[20] },
  titles: { gap: spacing[2] },
});
