import { type Vaccine, VACCINES } from '@hoofnote/guides/vaccines';

import { normalizeText } from './text';

const VACCINE_BY_NAME = new Map(
  VACCINES.flatMap((vaccine) =>
    [vaccine.name, ...vaccine.aliases].map((name) => [normalizeText(name), vaccine]),
  ),
);

export function findVaccine(name: string | null): Vaccine | undefined {
  return VACCINE_BY_NAME.get(normalizeText(name ?? ''));
}

/** A name that is not listed stands for one disease of its own. */
export function listDiseases(vaccineName: string | null): string[] {
  return findVaccine(vaccineName)?.diseases ?? [normalizeText(vaccineName ?? '')];
}

export function coversVaccine(givenName: string | null, dueName: string | null): boolean {
  if (givenName === dueName) return true;
  const givenDiseases = listDiseases(givenName);
  return listDiseases(dueName).every((disease) => givenDiseases.includes(disease));
}
