import ExternalLink from 'lucide-react-native/icons/external-link';
import LogOut from 'lucide-react-native/icons/log-out';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/useServices';
import { sizes } from '@/theme/dimensions';

import { AccountSummary } from './AccountSummary';
import { PreferenceGroup } from './PreferenceGroup';
import { PreferenceRow } from './PreferenceRow';

export function AccountPreferences() {
  const { authStore, sessionService, linkService } = useServices();
  const member = useStore(authStore, (state) => state.member);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <PreferenceGroup>
      <AccountSummary member={member} />
      <Divider />
      <PreferenceRow
        icon={User}
        label="Manage account"
        role="link"
        onPress={() => linkService.openStorePage('account')}
      >
        <Icon icon={ExternalLink} size={sizes.iconSmall} color="contentSecondary" />
      </PreferenceRow>
      {member && (
        <>
          <Divider />
          <PreferenceRow
            icon={LogOut}
            label="Sign out"
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </>
      )}
      <ConfirmationSheet
        visible={isConfirmingSignOut}
        title="Sign out?"
        message="Your downloads stay on this phone, and play again when you sign back in."
        confirmLabel="Sign out"
        onConfirm={sessionService.signOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </PreferenceGroup>
  );
}
