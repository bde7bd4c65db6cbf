import { MAX_NOTE_LENGTH } from '@/models/signing-forms';
import { ChipGroup } from '@/ui/primitives/chip-group';
import { TextField } from '@/ui/primitives/text-field';

type Props = {
  label?: string;
  placeholder?: string;
  value: string;
  isRequired: boolean;
  error?: string;
  presets?: string[];
  onChange: (value: string) => void;
};

// The counter appears only when the limit comes near.
const COUNTER_THRESHOLD = MAX_NOTE_LENGTH * 0.8;

export function NoteField({
  label = 'Note',
  placeholder = 'What should your colleagues know?',
  value,
  isRequired,
  error,
  presets,
  onChange,
}: Props) {
  // A preset replaces another preset, but never what the user typed.
  function applyPreset(preset: string) {
    const hasTypedText = value.trim() !== '' && !presets?.includes(value);
    onChange(hasTypedText ? `${preset}. ${value}` : preset);
  }

  return (
    <TextField
      label={label}
      placeholder={placeholder}
      requirement={isRequired ? 'required' : 'optional'}
      suggestions={
        presets && (
          <ChipGroup
            label="Tap to fill in"
            options={presets.map((preset) => ({ value: preset, label: preset }))}
            selectedValues={[value]}
            onToggle={applyPreset}
          />
        )
      }
      multiline
      maxCharacters={value.length > COUNTER_THRESHOLD ? MAX_NOTE_LENGTH : undefined}
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}
