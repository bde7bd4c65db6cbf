import { useStore } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';

import { useAsNeededDose } from '@/hooks/use-as-needed-dose';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGoBack } from '@/hooks/use-go-back';
import { useMarkAnnouncementRead } from '@/hooks/use-mark-announcement-read';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { useZonedNow } from '@/hooks/use-zoned-now';
import { isUrgentAnnouncement } from '@/models/announcements';
import { type AsNeededOrder, listAsNeededOrders } from '@/models/as-needed';
import type { AsNeededEntry } from '@/models/as-needed-form';
import type { PatientView } from '@/models/patient-view';
import { getDoseRoute, getPatientRoute } from '@/models/routes';
import { RoutePatient } from '@/providers/route-patient';
import { ImportantAnnouncements } from '@/ui/administration/important-announcements';
import { WarningList } from '@/ui/administration/warning-list';
import { AsNeededFields } from '@/ui/as-needed/as-needed-fields';
import { AsNeededFooter } from '@/ui/as-needed/as-needed-footer';
import { AsNeededOrderCard } from '@/ui/as-needed/as-needed-order-card';
import { useAsNeededForm } from '@/ui/as-needed/use-as-needed-form';
import { OverviewBanners } from '@/ui/overview/overview-banners';
import { PatientHeader } from '@/ui/patient/patient-header';
import { Banner } from '@/ui/primitives/banner';
import { ConfirmationDialog } from '@/ui/primitives/confirmation-dialog';
import { DiscardDialog } from '@/ui/primitives/discard-dialog';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { StateMessage } from '@/ui/primitives/state-message';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

const TITLE = 'As-needed dose';

export default function AsNeededRoute() {
  return <RoutePatient component={AsNeededOrderGate} />;
}

function AsNeededOrderGate({ patient }: { patient: PatientView }) {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const order = listAsNeededOrders(patient, useZonedNow()).find(({ id }) => id === orderId);
  const goBack = useGoBack();

  if (order) return <AsNeededScreen key={order.id} patient={patient} order={order} />;
  return (
    <StackScreen title={TITLE} onBack={goBack} header={<PatientHeader patient={patient} />}>
      <StateMessage
        illustration="doses"
        title="This order is not active"
        message="Do not give it. If you already did, tell your coordinator."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </StackScreen>
  );
}

function AsNeededScreen({ patient, order }: { patient: PatientView; order: AsNeededOrder }) {
  const goBack = useGoBack();
  const { administrationId, summary, warnings, preparedDose, confirmationDialog, saveDose } =
    useAsNeededDose(patient, order);
  const form = useAsNeededForm(order);
  const isDefaultValue = useStore(form.store, (state) => state.isDefaultValue);
  const { dialog, allowLeaving } = useDiscardGuard(!isDefaultValue);

  async function saveAndLeave(entry: AsNeededEntry) {
    if (!(await saveDose(entry))) return;
    allowLeaving();
    if (order.highRisk) router.replace(getDoseRoute(patient.id, administrationId));
    else goBack();
  }

  return (
    <StackScreen
      title={TITLE}
      onBack={goBack}
      header={<PatientHeader patient={patient} />}
      footer={<AsNeededFooter form={form} isHighRisk={order.highRisk} onSave={saveAndLeave} />}
    >
      <ConnectionBanner {...useConnectionStatus()} />
      <OverviewBanners
        patient={patient}
        clock={useZonedNow()}
        onCall={usePhoneCall()}
        onOpenAbsence={() => router.push(`${getPatientRoute(patient.id)}/absence`)}
      />
      <ImportantAnnouncements
        announcements={patient.announcements.filter(isUrgentAnnouncement)}
        onRead={useMarkAnnouncementRead()}
      />
      <WarningList warnings={warnings} />
      {preparedDose && (
        <Banner
          tone="warning"
          title="A dose is already prepared"
          message="It has not been signed yet. Open it before you prepare another."
          onPress={() => router.push(getDoseRoute(patient.id, preparedDose.id))}
        />
      )}
      <AsNeededOrderCard {...summary} order={order} />
      <AsNeededFields form={form} order={order} />
      {confirmationDialog && (
        <ConfirmationDialog
          {...confirmationDialog}
          icon="warning"
          tone="warning"
          confirmLabel="Yes, sign as given"
        />
      )}
      <DiscardDialog {...dialog} />
    </StackScreen>
  );
}
