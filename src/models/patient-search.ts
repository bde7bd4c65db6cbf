import Fuse from 'fuse.js';

import type { Patient } from './api';
import { normalizeCareNumber } from './care-number';

type Searchable = Pick<Patient, 'name' | 'careNumber'>;

const NAME_INDEX_OPTIONS = {
  keys: ['name'],
  ignoreDiacritics: true,
  ignoreLocation: true,
  threshold: 0.25,
};

/**
 * Names match in any word order, ignoring accents and small typing errors. A care number must contain
 * the query exactly, because a number with one different digit belongs to a different patient.
 */
export function createPatientSearch<Item extends Searchable>(patients: Item[]) {
  let nameIndex: Fuse<Item> | undefined;

  return function searchPatients(query: string): Item[] {
    const careNumber = normalizeCareNumber(query);
    if (careNumber === '') return patients;
    if (/\d/.test(careNumber)) {
      return patients.filter((patient) => patient.careNumber.includes(careNumber));
    }
    const words = query.split(/[\s,]+/).filter(Boolean);
    if (words.length === 0) return [];
    nameIndex ??= new Fuse(patients, NAME_INDEX_OPTIONS);
    return nameIndex.search({ $and: words.map((name) => ({ name })) }).map(({ item }) => item);
  };
}
