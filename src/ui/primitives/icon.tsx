import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/ui/tokens/colors';
import { useTheme } from '@/ui/tokens/theme';

const glyphs = {
  absence: 'bed',
  add: 'add',
  alert: 'alert-circle',
  announcement: 'megaphone',
  approved: 'shield-checkmark',
  back: 'chevron-back',
  bluetooth: 'bluetooth',
  calendar: 'calendar-outline',
  call: 'call',
  camera: 'camera-outline',
  cancelled: 'remove-circle',
  changed: 'swap-horizontal',
  chart: 'grid-outline',
  check: 'checkmark',
  checks: 'shield-checkmark-outline',
  checksSelected: 'shield-checkmark',
  close: 'close',
  collapse: 'chevron-up',
  delete: 'trash-outline',
  due: 'time-outline',
  edit: 'create-outline',
  expand: 'chevron-down',
  forward: 'chevron-forward',
  given: 'checkmark-circle',
  highRisk: 'alert-circle',
  history: 'time-outline',
  info: 'information-circle',
  inr: 'water',
  instructions: 'document-text-outline',
  locked: 'lock-closed',
  missed: 'alert-circle',
  notGiven: 'close-circle',
  offline: 'cloud-offline-outline',
  organisation: 'business-outline',
  patients: 'people-outline',
  patientsSelected: 'people',
  pending: 'hourglass-outline',
  photo: 'image-outline',
  postponed: 'arrow-redo',
  retry: 'refresh',
  round: 'time-outline',
  roundSelected: 'time',
  search: 'search',
  selected: 'checkmark-circle',
  send: 'paper-plane-outline',
  settings: 'settings-outline',
  settingsSelected: 'settings',
  share: 'share-outline',
  signOut: 'log-out-outline',
  unlink: 'unlink-outline',
  unselected: 'ellipse-outline',
  unsent: 'cloud-upload-outline',
  warning: 'warning',
} satisfies Record<string, keyof typeof Ionicons.glyphMap>;

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Always decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textPrimary' }: Props) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={glyphs[name]} size={size} color={colors[color]} />;
}
