import { router, useLocalSearchParams } from 'expo-router';

import { useAnnouncements } from '@/hooks/use-announcements';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useGoBack } from '@/hooks/use-go-back';
import { useListClock } from '@/hooks/use-list-clock';
import { useRoundActions } from '@/hooks/use-round-actions';
import { useSync } from '@/hooks/use-sync';
import { useUnlinkPatient } from '@/hooks/use-unlink-patient';
import { overviewTabSchema } from '@/models/overview-tab';
import type { PatientView } from '@/models/patient-view';
import { getPatientRoute } from '@/models/routes';
import { RoutePatient } from '@/providers/route-patient';
import { AnnouncementList } from '@/ui/announcements/announcement-list';
import { AsNeededSection } from '@/ui/as-needed/as-needed-section';
import { InrCard } from '@/ui/inr/inr-card';
import { UnlinkDialog } from '@/ui/linking/unlink-dialog';
import { OverviewBanners } from '@/ui/overview/overview-banners';
import { OverviewHeader } from '@/ui/overview/overview-header';
import { OverviewLinks } from '@/ui/overview/overview-links';
import { OverviewList } from '@/ui/overview/overview-list';
import { OverviewTabs } from '@/ui/overview/overview-tabs';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { RemainingDoseSheets } from '@/ui/round/remaining-dose-sheets';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function PatientOverviewRoute() {
  return <RoutePatient component={PatientOverview} />;
}

function PatientOverview({ patient }: { patient: PatientView }) {
  const tab = overviewTabSchema.parse(useLocalSearchParams().tab);
  const clock = useListClock();
  const goBack = useGoBack();
  const connection = useConnectionStatus();
  const { isRefreshing, refresh } = useSync();
  const { actions, sheets } = useRoundActions();
  const announcements = useAnnouncements(patient);
  const unlinking = useUnlinkPatient(patient);
  const openScreen = (path: string) => router.navigate(`${getPatientRoute(patient.id)}/${path}`);

  const footer =
    tab === 'announcements' ? (
      <AnnouncementList {...announcements} />
    ) : (
      <>
        {tab === 'today' && (
          <AsNeededSection
            patient={patient}
            clock={clock}
            onOpenOrder={({ id }) => openScreen(`as-needed/${id}`)}
            onOpenDose={actions.openDose}
          />
        )}
        <OverviewLinks
          onOpenChart={() => openScreen('chart')}
          onOpenAbsence={() => openScreen('absence')}
          onUnlink={unlinking.onUnlink}
        />
      </>
    );

  return (
    <StackScreen
      onBack={goBack}
      header={<OverviewHeader patient={patient} clock={clock} />}
      hasList
    >
      <OverviewList
        patient={patient}
        tab={tab}
        clock={clock}
        actions={actions}
        refresh={{ isRefreshing, onRefresh: refresh }}
        footer={footer}
      >
        <ConnectionBanner {...connection} />
        <OverviewBanners
          patient={patient}
          clock={clock}
          onCall={actions.callNumber}
          onOpenAbsence={() => openScreen('absence')}
        />
        <InrCard
          patient={patient}
          clock={clock}
          onOpenInr={() => openScreen('inr')}
          onOpenAdvice={() => openScreen('advice')}
          onCall={actions.callNumber}
        />
        <OverviewTabs patient={patient} tab={tab} onChange={(tab) => router.setParams({ tab })} />
      </OverviewList>
      <RemainingDoseSheets {...sheets} />
      <UnlinkDialog {...unlinking.dialog} />
    </StackScreen>
  );
}
