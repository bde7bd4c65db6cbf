import { createApiClient } from './api-client';
import type { OrderSpec, PreparedScenario, ReceivedMail, ReceivedMessage } from './scenario-types';

const devApi = createApiClient();

export function listMail() {
  return devApi.get<ReceivedMail[]>('/dev/mail');
}

/** The actions of the dev console, for one scenario's organisation. */
export function createConsoleActions({ organisationId }: PreparedScenario) {
  const organisationPath = `/dev/organisations/${organisationId}`;
  return {
    sendOrder: (patientId: string, order: OrderSpec) =>
      devApi.post<void>(`/dev/patients/${patientId}/orders`, order),
    stopOrder: (orderId: string) => devApi.post<void>(`/dev/orders/${orderId}/stop`),
    decideCheck: (checkId: string, decision: 'approved' | 'rejected', note?: string) =>
      devApi.post<void>(`/dev/checks/${checkId}/decide`, { decision, note }),
    /** Makes the check 31 minutes older. */
    ageCheck: (checkId: string) => devApi.post<void>(`/dev/checks/${checkId}/age`),
    /** Answers the patient's latest INR with two weeks of `dosesMg`, repeated from today. */
    postAdvice: (patientId: string, dosesMg?: number[]) =>
      devApi.post<void>(`/dev/patients/${patientId}/advice`, { dosesMg }),
    setProvidersFailing: (isFailing: boolean) =>
      devApi.put<void>(`${organisationPath}/outage`, { isFailing }),
    /** What the simulated pharmacy and anticoagulation service accepted, newest first. */
    listReceivedMessages: () => devApi.get<ReceivedMessage[]>(`${organisationPath}/messages`),
  };
}
