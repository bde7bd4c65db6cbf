import { useAttention } from '@/hooks/use-attention';
import { useAttentionActions } from '@/hooks/use-attention-actions';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useGoBack } from '@/hooks/use-go-back';
import { useSelectedTeam } from '@/hooks/use-selected-team';
import { useTeamStatus } from '@/hooks/use-team-status';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { formatCount } from '@/models/dose-format';
import { AcknowledgeSheet } from '@/ui/attention/acknowledge-sheet';
import { AttentionList } from '@/ui/attention/attention-list';
import { OtherTeamBanners } from '@/ui/attention/other-team-banners';
import { NoPatientsState } from '@/ui/patient-list/no-patients-state';
import { SectionHeading } from '@/ui/primitives/section-heading';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function AttentionRoute() {
  const { items, notes, otherTeams } = useAttention();
  const { handlers, sheet } = useAttentionActions();
  const { refresh, noPatients } = useTeamStatus();
  const { team, selectTeam } = useSelectedTeam();
  const clock = useZonedNow();

  function renderHeading() {
    if (items.length > 0) {
      return <SectionHeading title={formatCount(items.length, 'open item')} detail={team?.name} />;
    }
    if (noPatients.cause !== 'empty') return <NoPatientsState {...noPatients} />;
    return (
      <StateMessage
        illustration="allClear"
        title="Nothing needs attention"
        message={team && `No missed doses, reports or INR problems are open for ${team.name}.`}
      />
    );
  }

  return (
    <StackScreen title="Needs attention" onBack={useGoBack()} hasList>
      <AttentionList
        {...handlers}
        items={items}
        notes={notes}
        user={useCurrentUser()}
        clock={clock}
        refresh={refresh}
      >
        <ConnectionBanner {...useConnectionStatus()} isScreenEmpty={items.length === 0} />
        <OtherTeamBanners teams={otherTeams} onSelect={selectTeam} />
        {renderHeading()}
      </AttentionList>
      {sheet && <AcknowledgeSheet {...sheet} clock={clock} />}
    </StackScreen>
  );
}
