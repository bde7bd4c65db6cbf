import { useState } from 'react';

import type { Patient } from '@/models/api';
import { getMonth } from '@/models/chart-period';
import { getErrorText } from '@/models/error-text';
import type { LocalDate } from '@/models/time';
import { shareChartPdf } from '@/store/chart-export';

import { useAppDispatch } from './use-store';

/** The state of the export sheet, which opens on the month of `shownDate`. */
export function useChartExport(patient: Patient, shownDate: LocalDate) {
  const dispatch = useAppDispatch();
  const [isVisible, setIsVisible] = useState(false);
  const [month, setMonth] = useState(getMonth(shownDate));
  const [isExporting, setIsExporting] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  function openSheet() {
    setMonth(getMonth(shownDate));
    setErrorText(undefined);
    setIsVisible(true);
  }

  // The sheet stays open until sharing ends: iOS can't present over a modal that is closing.
  async function onExport() {
    setErrorText(undefined);
    setIsExporting(true);
    try {
      await dispatch(shareChartPdf(patient, month));
      setIsVisible(false);
    } catch (error) {
      setErrorText(getErrorText(error));
    }
    setIsExporting(false);
  }

  const onClose = () => setIsVisible(false);
  return {
    openSheet,
    sheet: { isVisible, month, isExporting, errorText, onMonthChange: setMonth, onExport, onClose },
  };
}
