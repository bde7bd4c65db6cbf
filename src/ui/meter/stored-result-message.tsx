import { MeterMessage } from './meter-message';

type Props = { ownerName: string; isSamePatient: boolean };

export function StoredResultMessage({ ownerName, isSamePatient }: Props) {
  return (
    <MeterMessage
      illustration="meterProblem"
      title={isSamePatient ? 'This result is already saved' : 'This result is another patient’s'}
      message={`The meter’s latest result is stored for ${ownerName}. Finish a new test, then try again.`}
    />
  );
}
