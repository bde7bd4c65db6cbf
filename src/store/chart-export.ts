import type { Patient } from '@/models/api';
import type { LocalMonth } from '@/models/chart-period';

import { sendRequest } from './request';
import type { AppThunk } from './state';

const EXPORT_TIMEOUT_MS = 60_000;

/** A thunk and not an endpoint, whose result would put the PDF in the Redux state. */
export function shareChartPdf(patient: Patient, month: LocalMonth): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const pdf = await dispatch(
      sendRequest<ArrayBuffer>({
        url: `/patients/${patient.id}/administration-chart`,
        params: { month },
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      }),
    );
    const name = `administration-chart-${patient.careNumber}-${month}.pdf`;
    await services.fileSharing.sharePdf({ name, bytes: new Uint8Array(pdf) });
  };
}
