import Constants from 'expo-constants';

import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useDuty } from '@/hooks/use-duty';
import { useSignOut } from '@/hooks/use-sign-out';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { describeSyncProgress } from '@/models/connection-notice';
import { AppText } from '@/ui/primitives/app-text';
import { ListRow } from '@/ui/primitives/list-row';
import { RowGroup } from '@/ui/primitives/row-group';
import { TabScreen } from '@/ui/primitives/tab-screen';
import { DutyRow } from '@/ui/settings/duty-row';
import { ProfileCard } from '@/ui/settings/profile-card';
import { SignOutDialog } from '@/ui/settings/sign-out-dialog';
import { WorkplaceDetails } from '@/ui/settings/workplace-details';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function SettingsRoute() {
  const user = useCurrentUser();
  const clock = useZonedNow();
  const connection = useConnectionStatus();
  const { setOnDuty, ...duty } = useDuty();
  const { askToSignOut, dialog } = useSignOut();
  const { isOnline, waitingCount, refusedCount } = connection;

  return (
    <TabScreen title="Settings" overline="Your account">
      <ConnectionBanner {...connection} />
      <ProfileCard user={user} />
      <RowGroup>
        <DutyRow
          {...duty}
          onDutyUntil={user.onDutyUntil}
          isOnline={isOnline}
          clock={clock}
          onChange={setOnDuty}
        />
      </RowGroup>
      <WorkplaceDetails user={user} now={clock.now} />
      <RowGroup>
        <ListRow
          icon="unsent"
          title="Sync"
          subtitle={describeSyncProgress(connection)}
          onPress={connection.onOpen}
        />
        <ListRow icon="signOut" title="Sign out" isDestructive onPress={askToSignOut} />
      </RowGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        Roundwell {Constants.expoConfig?.version}
      </AppText>
      <SignOutDialog
        {...dialog}
        isOnline={isOnline}
        isOnDuty={duty.isOnDuty}
        unsentCount={waitingCount}
        refusedCount={refusedCount}
      />
    </TabScreen>
  );
}
