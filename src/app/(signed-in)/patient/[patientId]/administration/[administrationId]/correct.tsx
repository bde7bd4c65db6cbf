import { useStore } from '@tanstack/react-form';
import { Redirect } from 'expo-router';

import { useActedAtPicker } from '@/hooks/use-acted-at-picker';
import { useConnectionStatus } from '@/hooks/use-connection-status';
import { useCorrectEntry } from '@/hooks/use-correct-entry';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useDoubleCheck } from '@/hooks/use-double-check';
import { useGoBack } from '@/hooks/use-go-back';
import type { AdministrationRecord } from '@/models/administration-record';
import { summarizeDose } from '@/models/dose-summary';
import { getDoseRoute } from '@/models/routes';
import type { CorrectionValues } from '@/models/signing-forms';
import { RouteAdministration } from '@/providers/route-administration';
import { CorrectionFields } from '@/ui/administration/correction-fields';
import { useCorrectionForm } from '@/ui/administration/use-correction-form';
import { CheckPanel } from '@/ui/checks/check-panel';
import { DoseRow } from '@/ui/dose/dose-row';
import { PatientHeader } from '@/ui/patient/patient-header';
import { Button } from '@/ui/primitives/button';
import { DiscardDialog } from '@/ui/primitives/discard-dialog';
import { RowGroup } from '@/ui/primitives/row-group';
import { StackScreen } from '@/ui/primitives/stack-screen';
import { ConnectionBanner } from '@/ui/sync/connection-banner';

const TITLE = 'Correct entry';

export default function CorrectEntryRoute() {
  return <RouteAdministration title={TITLE} component={CorrectEntryScreen} />;
}

function CorrectEntryScreen({ record }: { record: AdministrationRecord }) {
  const { patient, administration } = record;
  const goBack = useGoBack();
  const connectionStatus = useConnectionStatus();
  const picker = useActedAtPicker(administration);
  const doubleCheck = useDoubleCheck(record);
  const { isAllowed, needsCheck, isApproved, needsDose, saveCorrection } =
    useCorrectEntry(administration);
  const form = useCorrectionForm(administration, picker, needsDose);
  const { values, isDefaultValue } = useStore(form.store, (state) => state);
  const { dialog, allowLeaving } = useDiscardGuard(!isDefaultValue);
  const isLocked = values.status === 'given' && needsCheck && !isApproved;
  const { title, dose, note, status } = summarizeDose(patient, administration, picker.clock);

  async function saveAndLeave(correction: CorrectionValues) {
    if (!(await saveCorrection(correction))) return;
    allowLeaving();
    goBack();
  }

  if (!isAllowed) return <Redirect href={getDoseRoute(patient.id, administration.id)} />;
  return (
    <StackScreen
      title={TITLE}
      onBack={goBack}
      header={<PatientHeader patient={patient} />}
      footer={
        <Button
          label="Save correction"
          icon={isLocked ? 'locked' : undefined}
          isDisabled={isLocked}
          onPress={() => form.handleSubmit({ onSave: saveAndLeave })}
        />
      }
    >
      <ConnectionBanner {...connectionStatus} />
      <RowGroup>
        <DoseRow
          medication={administration}
          title={title}
          dose={dose}
          note={note}
          status={status}
        />
      </RowGroup>
      <CorrectionFields
        form={form}
        picker={picker}
        needsDose={needsDose}
        checkPanel={needsCheck && <CheckPanel {...doubleCheck} />}
      />
      <DiscardDialog {...dialog} />
    </StackScreen>
  );
}
