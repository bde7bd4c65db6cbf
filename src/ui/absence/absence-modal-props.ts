import type { ComponentType } from 'react';

import type { DateTimePickerProps } from '@/models/date-time-picker';
import type { ZonedNow } from '@/models/time';

export type AbsenceModalProps = {
  isVisible: boolean;
  /** The patient's name and birth date. */
  patientLabel: string;
  submission: { isOnline: boolean; isLoading: boolean; errorText: string | undefined };
  onClose: () => void;
};

export type AbsencePicker = {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  clock: ZonedNow;
  getNow: () => number;
};
