/** The route of Administration detail. */
export function getDoseRoute(patientId: string, administrationId: string): string {
  return `/patient/${patientId}/administration/${administrationId}`;
}
