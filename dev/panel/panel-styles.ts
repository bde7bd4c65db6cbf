import { StyleSheet } from 'react-native';

// One dark palette in both themes, so that nobody takes the panel for a part of the app.
export const PANEL_COLORS = {
  background: '#26222E',
  control: '#3D3749',
  text: '#F4F0F8',
  secondaryText: '#B8B0C6',
  accent: '#BBAEFF',
  warning: '#F3C078',
};

export const panelStyles = StyleSheet.create({
  section: { gap: 8 },
  heading: { color: PANEL_COLORS.secondaryText, fontSize: 12, fontWeight: '700' },
  text: { color: PANEL_COLORS.text, fontSize: 13 },
  warning: { color: PANEL_COLORS.warning, fontSize: 13 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  control: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 16,
    backgroundColor: PANEL_COLORS.control,
  },
});
