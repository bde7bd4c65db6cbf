import { ActivityIndicator } from 'react-native';

import { describeSignal, type MeterState, type NearbyMeter } from '@/models/meter-state';
import { ListRow } from '@/ui/primitives/list-row';
import { RowGroup } from '@/ui/primitives/row-group';
import { useTheme } from '@/ui/tokens/theme';

import { MeterMessage } from './meter-message';

type ProgressState = Extract<
  MeterState,
  { kind: 'requestingPermission' | 'scanning' | 'connecting' }
>;

function getProgressText(state: ProgressState): { title: string; message: string } {
  switch (state.kind) {
    case 'requestingPermission':
      return {
        title: 'Allow Bluetooth',
        message: 'Roundwell uses Bluetooth only to read the result from the meter.',
      };
    case 'scanning':
      if (state.meters.length > 0) {
        return { title: 'Choose the meter', message: 'Tap it below to read its latest result.' };
      }
      return {
        title: 'Looking for meters',
        message: 'Finish the test, then keep the meter switched on and close by.',
      };
    case 'connecting':
      return {
        title: 'Reading the meter',
        message: 'Keep it close by. If the phone asks to pair, accept.',
      };
  }
}

type Props = { state: ProgressState; onSelectMeter: (meter: NearbyMeter) => void };

export function MeterProgress({ state, onSelectMeter }: Props) {
  const { colors } = useTheme();
  return (
    <MeterMessage illustration="meter" {...getProgressText(state)}>
      {state.kind === 'scanning' && state.meters.length === 0 && (
        <ActivityIndicator aria-label="Searching" color={colors.accent} />
      )}
      {state.kind === 'scanning' && state.meters.length > 0 && (
        <RowGroup>
          {state.meters.map((meter) => (
            <ListRow
              key={meter.id}
              icon="bluetooth"
              title={meter.name}
              subtitle={describeSignal(meter)}
              onPress={() => onSelectMeter(meter)}
            />
          ))}
        </RowGroup>
      )}
      {state.kind === 'connecting' && (
        <RowGroup>
          <ListRow
            icon="bluetooth"
            title={state.meter.name}
            subtitle="Connecting"
            trailing={<ActivityIndicator aria-label="Connecting" color={colors.accent} />}
          />
        </RowGroup>
      )}
    </MeterMessage>
  );
}
