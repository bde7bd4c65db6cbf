import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Absence = Schemas['AbsenceResponse'];
export type Administration = Schemas['AdministrationResponse'];
export type AdministrationEvent = Schemas['EventResponse'];
export type AdministrationStatus = Schemas['AdministrationStatus'];
export type Advice = Schemas['AdviceResponse'];
export type Announcement = Schemas['AnnouncementResponse'];
export type DoubleCheck = Schemas['DoubleCheckResponse'];
export type InrMeasurement = Schemas['InrResponse'];
export type NotGivenReason = Schemas['NotGivenReason'];
export type Order = Schemas['OrderResponse'];
export type Patient = Schemas['PatientResponse'];
export type PatientSnapshot = Schemas['PatientSnapshot'];
export type Profile = Schemas['ProfileResponse'];
export type Report = Schemas['ReportResponse'];
export type Team = Schemas['TeamResponse'];
