/**
 * The picker shows and returns wall-clock time in `timeZone`. Instants are epoch milliseconds.
 * It renders as a form field's value and opens the platform's picker.
 */
export type DateTimePickerProps = {
  accessibilityLabel: string;
  value: number;
  timeZone: string;
  minimum?: number;
  maximum?: number;
  onChange(value: number): void;
};
