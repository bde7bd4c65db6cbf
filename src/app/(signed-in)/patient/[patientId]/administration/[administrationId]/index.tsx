import { router } from 'expo-router';

import { useActedAtPicker } from '@/hooks/use-acted-at-picker';
import { useAdministrationActions } from '@/hooks/use-administration-actions';
import { useAdministrationHistory } from '@/hooks/use-administration-history';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useDoubleCheck } from '@/hooks/use-double-check';
import { useGoBack } from '@/hooks/use-go-back';
import { useMarkAnnouncementRead } from '@/hooks/use-mark-announcement-read';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { useSync } from '@/hooks/use-sync';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { canCorrect, type AdministrationRecord } from '@/models/administration-record';
import { isUrgentAnnouncement } from '@/models/announcements';
import { getDoseNotices } from '@/models/dose-notices';
import { getDoseRoute } from '@/models/routes';
import { RouteAdministration } from '@/providers/route-administration';
import { renderAdministrationFooter } from '@/ui/administration/administration-footer';
import { AlreadyGivenButtons } from '@/ui/administration/already-given-buttons';
import { DoseCard } from '@/ui/administration/dose-card';
import { DoseNoticeList } from '@/ui/administration/dose-notice-list';
import { HistorySection } from '@/ui/administration/history-section';
import { ImportantAnnouncements } from '@/ui/administration/important-announcements';
import { RecordFacts } from '@/ui/administration/record-facts';
import { SigningModals } from '@/ui/administration/signing-modals';
import { CheckPanel } from '@/ui/checks/check-panel';
import { PatientHeader } from '@/ui/patient/patient-header';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

const TITLE = 'Administration';

export default function AdministrationRoute() {
  return <RouteAdministration title={TITLE} component={AdministrationScreen} />;
}

function AdministrationScreen({ record }: { record: AdministrationRecord }) {
  const { patient, administration } = record;
  const clock = useZonedNow();
  const goBack = useGoBack();
  const actions = useAdministrationActions(record, goBack);
  const doubleCheck = useDoubleCheck(record);
  const { isRefreshing, refresh } = useSync();
  const notices = getDoseNotices(patient, administration, clock);
  const announcements = patient.announcements.filter(isUrgentAnnouncement);
  const hasWarnings = notices.length + announcements.length > 0;
  const onCorrect = canCorrect(administration, useCurrentUser())
    ? () => router.push(`${getDoseRoute(patient.id, administration.id)}/correct`)
    : undefined;

  return (
    <StackScreen
      title={TITLE}
      onBack={goBack}
      header={<PatientHeader patient={patient} />}
      footer={renderAdministrationFooter({ administration, actions, hasWarnings, onCorrect })}
      refresh={{ isRefreshing, onRefresh: refresh }}
    >
      <ConnectionBanner {...useConnectionStatus()} />
      <DoseNoticeList notices={notices} onCall={usePhoneCall()} />
      <ImportantAnnouncements announcements={announcements} onRead={useMarkAnnouncementRead()} />
      <DoseCard administration={administration} now={clock.now} />
      {actions.options.needsCheck && <CheckPanel {...doubleCheck} />}
      <RecordFacts record={record} clock={clock} />
      <AlreadyGivenButtons isGiven={administration.status === 'given'} actions={actions} />
      <HistorySection history={useAdministrationHistory(record)} />
      <SigningModals record={record} actions={actions} picker={useActedAtPicker(administration)} />
    </StackScreen>
  );
}
