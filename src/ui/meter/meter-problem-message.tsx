import { getOutOfRangeAdvice } from '@/models/inr-entry';
import type { MeterProblem } from '@/models/meter-state';
import type { IllustrationName } from '@/ui/illustrations/illustration';
import { Button, type ButtonAction } from '@/ui/primitives/button';

import { MeterMessage } from './meter-message';

type ProblemText = { title: string; message: string; illustration?: IllustrationName };

const PROBLEM_TEXTS: Record<MeterProblem, ProblemText> = {
  denied: {
    illustration: 'phoneProblem',
    title: 'Bluetooth is not allowed',
    message:
      'Roundwell needs permission to find the meter. Allow it in the phone’s settings, or enter the value yourself.',
  },
  off: {
    illustration: 'phoneProblem',
    title: 'Bluetooth is off',
    message: 'Switch Bluetooth on. The search then starts by itself.',
  },
  locationOff: {
    illustration: 'phoneProblem',
    title: 'Location is off',
    message:
      'This phone finds meters only while Location is on. Roundwell does not use your location.',
  },
  unsupported: {
    illustration: 'phoneProblem',
    title: 'This phone cannot read meters',
    message: 'It has no Bluetooth Low Energy. Enter the value yourself.',
  },
  scanFailed: {
    illustration: 'phoneProblem',
    title: 'The search did not start',
    message: 'Wait half a minute and try again, or enter the value yourself.',
  },
  noMeter: {
    title: 'No meter found.',
    message: 'Check that the meter is switched on, close by and not connected to another phone.',
  },
  disconnected: {
    title: 'Connection lost',
    message: 'Nothing was saved. Keep the meter switched on and close by, then try again.',
  },
  timeout: {
    title: 'The meter stopped answering',
    message: 'Nothing was saved. Keep the meter switched on and close by, then try again.',
  },
  notPaired: {
    title: 'The meter is not paired',
    message: 'Try again and accept the phone’s request to pair.',
  },
  operationFailed: {
    title: 'The meter could not be read',
    message: 'Wait until the test has finished and try again, or enter the value yourself.',
  },
  malformed: {
    title: 'The result did not arrive intact',
    message: 'Nothing was saved. Try again, or enter the value yourself.',
  },
  noRecords: {
    title: 'The meter has no results',
    message: 'Finish a test on the meter, then try again.',
  },
  otherType: {
    title: 'This device has no INR result',
    message: 'Check that you chose the INR meter and that it is set to show INR.',
  },
  controlSolution: {
    title: 'This is a control test',
    message:
      'The result is from a control solution and cannot be sent. Test the patient’s blood, then try again.',
  },
  invalid: {
    title: 'The result is not valid',
    message: 'It cannot be sent. Repeat the test with a new strip.',
  },
  meterFault: {
    title: 'The meter reports a problem',
    message:
      'Check its display. If it says that the result is too high or too low, call the anticoagulation service now.',
  },
  aboveRange: {
    illustration: 'meterAlarm',
    title: 'The INR is above 8.0',
    message: 'It cannot be sent.',
  },
  belowRange: {
    illustration: 'meterAlarm',
    title: 'The INR is below 0.8',
    message: 'It cannot be sent.',
  },
};

type Props = {
  problem: MeterProblem;
  servicePhone: string | null;
  callAction?: ButtonAction;
  onOpenSettings: () => void;
};

export function MeterProblemMessage({ problem, servicePhone, callAction, onOpenSettings }: Props) {
  const { title, message, illustration = 'meterProblem' } = PROBLEM_TEXTS[problem];
  const isOutOfRange = problem === 'aboveRange' || problem === 'belowRange';
  const needsCall = isOutOfRange || problem === 'meterFault';
  return (
    <MeterMessage
      illustration={illustration}
      title={title}
      message={isOutOfRange ? `${message} ${getOutOfRangeAdvice(servicePhone)}` : message}
    >
      {needsCall && callAction && (
        <Button {...callAction} variant={isOutOfRange ? 'destructive' : 'tonal'} size="medium" />
      )}
      {problem === 'denied' && (
        <Button
          label="Open settings"
          icon="settings"
          variant="tonal"
          size="medium"
          onPress={onOpenSettings}
        />
      )}
    </MeterMessage>
  );
}
