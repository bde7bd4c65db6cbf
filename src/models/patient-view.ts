import type { Administration, InrMeasurement, PatientSnapshot, Schemas } from './api';

/** `isUnsent` marks a record that includes a write that the server has not accepted yet. */
export type AdministrationView = Administration & { isUnsent?: boolean };
export type MeasurementView = InrMeasurement & { isUnsent?: boolean };

/** A snapshot with the user's pending writes applied. Screens show nothing else. */
export type PatientView = Omit<PatientSnapshot, 'administrations' | 'anticoagulation'> & {
  administrations: AdministrationView[];
  anticoagulation: Omit<Schemas['AnticoagulationSummary'], 'measurements'> & {
    measurements: MeasurementView[];
  };
};

export type Anticoagulation = PatientView['anticoagulation'];
