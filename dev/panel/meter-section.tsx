import { useSyncExternalStore } from 'react';
import { Text, TextInput, View } from 'react-native';

import { BLUETOOTH_STATE_LABELS, METER_SITUATION_LABELS } from '../meter/settings';
import { meter } from '../simulation';
import { PanelButton, PanelChoice } from './panel-controls';
import { panelStyles } from './panel-styles';

export function MeterSection() {
  const { subscribe, getSettings, updateSettings } = meter.control;
  const settings = useSyncExternalStore(subscribe, getSettings);

  return (
    <>
      <PanelChoice
        title="Bluetooth"
        labels={BLUETOOTH_STATE_LABELS}
        value={settings.bluetoothState}
        onChange={(bluetoothState) => updateSettings({ bluetoothState })}
      />
      <View style={panelStyles.section}>
        <Text style={panelStyles.heading}>Meter reading</Text>
        <View style={panelStyles.row}>
          <TextInput
            aria-label="Meter reading"
            inputMode="decimal"
            value={settings.value}
            onChangeText={(text) => updateSettings({ value: text.replace(',', '.') })}
            style={[panelStyles.control, panelStyles.text, { width: 72 }]}
          />
          <PanelButton label="New test" onPress={() => updateSettings({ value: settings.value })} />
        </View>
      </View>
      <PanelChoice
        title="Meter situation"
        labels={METER_SITUATION_LABELS}
        value={settings.situation}
        onChange={(situation) => updateSettings({ situation })}
      />
    </>
  );
}
