import { getErrorText } from '@/models/error-text';
import { useResendMeasurementMutation } from '@/store/endpoints/anticoagulation';

import { useToast } from './use-toast';

export function useResendMeasurement() {
  const showToast = useToast();
  const [resendMeasurement, { isLoading, originalArgs }] = useResendMeasurementMutation();

  async function resend(measurementId: string): Promise<void> {
    const { error } = await resendMeasurement(measurementId);
    if (error) showToast(getErrorText(error), 'error');
  }

  return { resend, resendingId: isLoading ? originalArgs : undefined };
}
