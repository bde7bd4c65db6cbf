import { EFFECT_PRESETS } from '@/models/signing-forms';

import { NoteSheet } from './note-sheet';

type Props = {
  isVisible: boolean;
  subtitle: string;
  onSave: (effect: string) => Promise<unknown>;
  onClose: () => void;
};

export function EffectSheet(props: Props) {
  return (
    <NoteSheet
      {...props}
      title="Note the effect"
      field={{ label: 'Effect', placeholder: 'How is the patient now?', presets: EFFECT_PRESETS }}
      requiredText="Describe the effect."
    />
  );
}
