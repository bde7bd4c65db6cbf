import { router } from 'expo-router';

import { useAdministrationChart } from '@/hooks/use-administration-chart';
import { useChartExport } from '@/hooks/use-chart-export';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useGoBack } from '@/hooks/use-go-back';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSync } from '@/hooks/use-sync';
import { getMonth } from '@/models/chart-period';
import { formatPatientLabel } from '@/models/patient-identity';
import type { PatientView } from '@/models/patient-view';
import { getDoseRoute } from '@/models/routes';
import { RoutePatient } from '@/providers/route-patient';
import { ChartList } from '@/ui/chart/chart-list';
import { ExportSheet } from '@/ui/chart/export-sheet';
import { WeekHeader } from '@/ui/chart/week-header';
import { PatientHeader } from '@/ui/patient/patient-header';
import { Button } from '@/ui/primitives/button';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

export default function ChartRoute() {
  return <RoutePatient component={ChartScreen} />;
}

function ChartScreen({ patient }: { patient: PatientView }) {
  const { chart, status, ...period } = useAdministrationChart(patient);
  const { openSheet, sheet } = useChartExport(patient, period.week.to);
  const { isRefreshing, refresh } = useSync();
  const isOnline = useIsOnline();

  return (
    <StackScreen
      title="Administration chart"
      onBack={useGoBack()}
      header={<PatientHeader patient={patient} />}
      footer={
        <Button
          label={isOnline ? 'Export month as PDF' : 'Export needs a connection'}
          icon={isOnline ? 'share' : 'offline'}
          variant="secondary"
          size="medium"
          isDisabled={!isOnline}
          onPress={openSheet}
        />
      }
      hasList
    >
      <WeekHeader {...period} />
      <ChartList
        chart={chart}
        status={status}
        refresh={{ isRefreshing, onRefresh: refresh }}
        onOpen={(id) => router.navigate(getDoseRoute(patient.id, id))}
      >
        <ConnectionBanner {...useConnectionStatus()} />
      </ChartList>
      <ExportSheet
        {...sheet}
        subtitle={formatPatientLabel(patient)}
        currentMonth={getMonth(period.today)}
        hasUnsentRecords={patient.administrations.some(({ isUnsent }) => isUnsent)}
      />
    </StackScreen>
  );
}
