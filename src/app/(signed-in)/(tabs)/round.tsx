import { router } from 'expo-router';

import { useAttention } from '@/hooks/use-attention';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useRoundActions } from '@/hooks/use-round-actions';
import { useSelectedTeam } from '@/hooks/use-selected-team';
import { useTeamRound } from '@/hooks/use-team-round';
import { useTeamStatus } from '@/hooks/use-team-status';
import { hasConnectionNotice } from '@/models/connection-notice';
import { AttentionSummary } from '@/ui/attention/attention-summary';
import { OtherTeamBanners } from '@/ui/attention/other-team-banners';
import { NoPatientsState } from '@/ui/patient-list/no-patients-state';
import { TeamSwitch } from '@/ui/patient-list/team-switch';
import { TabScreen } from '@/ui/primitives/tab-screen';
import { RemainingDoseSheets } from '@/ui/round/remaining-dose-sheets';
import { RoundOutcome } from '@/ui/round/round-outcome';
import { TeamRoundList } from '@/ui/round/team-round-list';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function RoundRoute() {
  const { hasPatients, counts, list } = useTeamRound();
  const { refresh, noPatients } = useTeamStatus();
  const { actions, sheets } = useRoundActions();
  const { otherTeams, ...attention } = useAttention();
  const teamSelection = useSelectedTeam();
  const connection = useConnectionStatus();

  return (
    <TabScreen
      title="Round"
      overline={<TeamSwitch {...teamSelection} />}
      subtitle={hasPatients ? `${counts.left} left today · ${counts.signed} signed` : undefined}
      notice={
        hasConnectionNotice(connection) && (
          <ConnectionBanner {...connection} isScreenEmpty={!hasPatients} />
        )
      }
      hasList
    >
      <TeamRoundList
        {...list}
        actions={actions}
        refresh={refresh}
        footer={
          hasPatients ? <RoundOutcome counts={counts} /> : <NoPatientsState {...noPatients} />
        }
      >
        <AttentionSummary {...attention} onPress={() => router.navigate('/attention')} />
        <OtherTeamBanners teams={otherTeams} onSelect={teamSelection.selectTeam} />
      </TeamRoundList>
      <RemainingDoseSheets {...sheets} />
    </TabScreen>
  );
}
