import type { Administration, Order, PatientSnapshot } from '@/models/api';
import { addDays, DAY_MS, type LocalDate } from '@/models/time';

import {
  buildAdministration,
  buildGivenAdministration,
  buildOrder,
  buildSnapshot,
  NOW,
  toInstant,
} from './builders';

const SCHEDULE = ['08:00', '12:00', '17:00', '21:00'];
const FIRST_NAMES = 'Ada Bram Chloé Daan Els Farid Greet Hans Ines Joop'.split(' ');
const SURNAMES = 'Aalders Bakker Çelik Dekker Evers Fontein Groen Hoekstra Idrissi Jansen'.split(
  ' ',
);
const NAMES = ['', ' de', ' van'].flatMap((prefix) =>
  SURNAMES.flatMap((surname) => FIRST_NAMES.map((name) => `${name}${prefix} ${surname}`)),
);

export const TODAY = '2027-01-12';

/** Every scheduled dose on `dates`. Those before today's 12:00 round are given. */
export function buildDoses(
  patientId: string,
  orders: Order[],
  dates: LocalDate[],
): Administration[] {
  return dates.flatMap((date) =>
    SCHEDULE.flatMap((time) => {
      const dueAt = toInstant(time, date);
      const buildDose = dueAt < toInstant('12:00') ? buildGivenAdministration : buildAdministration;
      return orders.map(({ id: orderId, drug }) =>
        buildDose({
          id: `${orderId}-${date}-${time.slice(0, 2)}`,
          patientId,
          orderId,
          drug,
          dueAt,
        }),
      );
    }),
  );
}

/** A patient with four doses a day for each order, from 24 hours ago to the end of tomorrow. */
export function buildTeamPatient(index: number, orderCount = 3): PatientSnapshot {
  const id = `patient-${index}`;
  const orders = Array.from({ length: orderCount }, (_, orderIndex) =>
    buildOrder({
      id: `order-${index}-${orderIndex}`,
      drug: `Medicine ${orderIndex + 1}`,
      schedule: SCHEDULE,
    }),
  );
  const doses = buildDoses(id, orders, [addDays(TODAY, -1), TODAY, addDays(TODAY, 1)]);
  return buildSnapshot({
    id,
    name: NAMES[index % NAMES.length],
    careNumber: String(100_000 + index),
    orders,
    administrations: doses.filter(({ dueAt }) => Date.parse(dueAt) >= NOW - DAY_MS),
  });
}

/** Patients with 12 doses a day: "Ada Aalders", "Bram Aalders" and so on. */
export function buildTeam(patientCount: number): PatientSnapshot[] {
  return Array.from({ length: patientCount }, (_, index) => buildTeamPatient(index));
}
