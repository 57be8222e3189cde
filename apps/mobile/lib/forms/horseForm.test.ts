import { buildFields } from '@hoofnote/domain/testing/factories';
import * as v from 'valibot';

import { buildHorseSchema, convertHorseToValues, type HorseFormValues } from './horseForm';

const CONTEXT = { units: 'metric', decimalSeparator: '.', currentYear: 2027 } as const;

function parseForm(values: Partial<HorseFormValues>) {
  const horse = buildFields('horse');
  return v.safeParse(buildHorseSchema(horse, CONTEXT), {
    ...convertHorseToValues(horse, CONTEXT),
    ...values,
  });
}

test.each([
  ['15.2', 15.2],
  ['15,2', 15.2],
  ['15.2hh', 15.2],
  [' 16 hands', 16],
  ['8', 8],
  ['20.0', 20],
  ['', null],
])('the height "%s" is %s hands', (heightHands, expected) => {
  expect(parseForm({ heightHands })).toMatchObject({ success: true, output: { heightHands: expected } });
});

test.each([
  [{ heightHands: '15.5' }, 'A hand has 4 inches, so heights end in .0, .1, .2 or .3.'],
  [{ heightHands: '7.3' }, 'Enter a height between 8 and 20 hands.'],
  [{ heightHands: '157' }, 'Enter a height between 8 and 20 hands.'],
  [{ weightKg: '49' }, 'Enter a weight between 50 and 1500 kg.'],
  [{ weightKg: '1501' }, 'Enter a weight between 50 and 1500 kg.'],
  [{ birthYear: '16' }, 'Enter a four-digit year, up to 2027.'],
  [{ birthYear: '2028' }, 'Enter a four-digit year, up to 2027.'],
  [{ name: '  ' }, 'Enter your horse’s name.'],
  [{ name: 'a'.repeat(41) }, 'Use 40 characters or fewer. This has 41.'],
])('%j is refused with a message', (values, message) => {
  expect(parseForm(values).issues?.map((issue) => issue.message)).toEqual([message]);
});
