export function getPatientPath({ patient }: { patient: { id: string } }, suffix = ''): string {
  return `/patient/${patient.id}${suffix}`;
}

export function getDosePath({ id, patientId }: { id: string; patientId: string }): string {
  return `/patient/${patientId}/administration/${id}`;
}
