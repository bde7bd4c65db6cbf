/** The route of Patient overview, which is also the prefix of the patient's other screens. */
export function getPatientRoute(patientId: string): string {
  return `/patient/${patientId}`;
}

/** The route of Administration detail. */
export function getDoseRoute(patientId: string, administrationId: string): string {
  return `${getPatientRoute(patientId)}/administration/${administrationId}`;
}
