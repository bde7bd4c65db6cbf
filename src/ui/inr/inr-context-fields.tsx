import { MAX_INR_NOTE_LENGTH, type InrFormState } from '@/models/inr-entry';
import { REMARK_LABELS, type InrRemark } from '@/models/inr-format';
import type { PatientView } from '@/models/patient-view';
import { ChoiceChips } from '@/ui/primitives/choice-chips';
import { RowGroup } from '@/ui/primitives/row-group';
import { SwitchRow } from '@/ui/primitives/switch-row';
import { TextField } from '@/ui/primitives/text-field';

const REMARK_OPTIONS = Object.entries(REMARK_LABELS).map(([value, label]) => ({
  value: value as InrRemark,
  label,
}));

type Props = { form: InrFormState; providers: PatientView['providers'] };

/** The optional fields that accompany a typed value and a meter's result alike. */
export function InrContextFields({ form: { values, errors, setValue }, providers }: Props) {
  const pharmacyNames = providers.filter(({ kind }) => kind === 'pharmacy').map(({ name }) => name);

  function toggleRemark(remark: InrRemark) {
    const otherRemarks = values.remarks.filter((selected) => selected !== remark);
    setValue('remarks', values.remarks.includes(remark) ? otherRemarks : [...otherRemarks, remark]);
  }

  return (
    <>
      <ChoiceChips
        label="Remarks for the service"
        requirement="optional"
        options={REMARK_OPTIONS}
        selectedValues={values.remarks}
        onToggle={toggleRemark}
        isMultiple
      />
      <TextField
        label="Note"
        requirement="optional"
        placeholder="What should the service know?"
        value={values.note}
        onChangeText={(note) => setValue('note', note)}
        error={errors.note}
        maxCharacters={MAX_INR_NOTE_LENGTH}
        multiline
      />
      {pharmacyNames.length > 0 && (
        <RowGroup>
          <SwitchRow
            label="Share with the pharmacy"
            description={pharmacyNames.join(', ')}
            value={values.isSharedWithPharmacy}
            onChange={(isShared) => setValue('isSharedWithPharmacy', isShared)}
          />
        </RowGroup>
      )}
    </>
  );
}
