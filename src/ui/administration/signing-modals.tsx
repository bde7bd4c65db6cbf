import type { AdministrationActions, SigningModal } from '@/models/administration-actions';
import { formatRecordSubtitle, type AdministrationRecord } from '@/models/administration-record';
import { toMilliseconds } from '@/models/time';
import { ConfirmationDialog } from '@/ui/primitives/confirmation-dialog';

import type { ActedAtPicker } from './acted-at-field';
import { EffectSheet } from './effect-sheet';
import { GivenSheet } from './given-sheet';
import { NotGivenSheet } from './not-given-sheet';
import { PostponeSheet } from './postpone-sheet';
import { ReportSheet } from './report-sheet';
import { WarningList } from './warning-list';

type Props = {
  record: AdministrationRecord;
  actions: AdministrationActions;
  picker: ActedAtPicker;
};

export function SigningModals({ record, actions, picker }: Props) {
  const { options } = actions;
  const subtitle = formatRecordSubtitle(record, picker.clock);
  const dueAt = toMilliseconds(record.administration.dueAt);
  const getSheetProps = (modal: SigningModal) => ({
    isVisible: actions.openModal === modal,
    subtitle,
    onClose: actions.closeModal,
    onHidden: actions.onModalHidden,
  });

  return (
    <>
      <ConfirmationDialog
        isVisible={actions.openModal === 'confirmGiven'}
        title="Sign as given?"
        message={subtitle}
        confirmLabel="Yes, sign as given"
        onConfirm={() => actions.saveGiven({})}
        onCancel={actions.closeModal}
        onHidden={actions.onModalHidden}
      >
        <WarningList warnings={actions.getGivenWarnings(null)} />
      </ConfirmationDialog>
      <GivenSheet
        {...getSheetProps('given')}
        lateEntry={
          options.isLate || options.canSignUnderLapsedApproval
            ? { ...picker, dueAt, approvalPeriod: options.approvalPeriod }
            : undefined
        }
        needsDose={options.needsDose}
        getWarnings={actions.getGivenWarnings}
        onSave={actions.saveGiven}
      />
      <NotGivenSheet
        {...getSheetProps('notGiven')}
        lateEntry={options.isLate ? picker : undefined}
        warnings={actions.notGivenWarnings}
        onSave={actions.saveNotGiven}
      />
      <PostponeSheet
        {...getSheetProps('postpone')}
        dueAt={dueAt}
        timeZone={picker.clock.timeZone}
        range={options.postponeRange}
        onSave={actions.savePostponement}
      />
      <ReportSheet {...getSheetProps('report')} picker={picker} onSave={actions.saveReport} />
      <EffectSheet {...getSheetProps('effect')} onSave={actions.saveEffect} />
    </>
  );
}
