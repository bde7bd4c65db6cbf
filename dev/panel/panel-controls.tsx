import { Pressable, type PressableProps, Text, View } from 'react-native';

import { PANEL_COLORS, panelStyles } from './panel-styles';

type PanelButtonProps = PressableProps & { label: string; isSelected?: boolean };

export function PanelButton({ label, isSelected = false, ...props }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        panelStyles.control,
        isSelected && { backgroundColor: PANEL_COLORS.accent },
        pressed && { opacity: 0.7 },
      ]}
    >
      <Text style={[panelStyles.text, isSelected && { color: PANEL_COLORS.background }]}>
        {label}
      </Text>
    </Pressable>
  );
}

type PanelChoiceProps<Key extends string> = {
  title: string;
  labels: Record<Key, string>;
  value: Key;
  onChange(value: Key): void;
};

export function PanelChoice<Key extends string>(props: PanelChoiceProps<Key>) {
  const { title, labels, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={title} style={panelStyles.section}>
      <Text style={panelStyles.heading}>{title}</Text>
      <View style={panelStyles.row}>
        {(Object.keys(labels) as Key[]).map((key) => (
          <PanelButton
            key={key}
            role="radio"
            aria-checked={key === value}
            isSelected={key === value}
            label={labels[key]}
            onPress={() => onChange(key)}
          />
        ))}
      </View>
    </View>
  );
}
