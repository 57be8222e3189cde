import openapi from '../../../apps/api/openapi.json';
import { MAX_LENGTH, RANGES } from './limits';

const { HorseInput, RideInput, HealthEventInput, ProviderInput, SignUp } = openapi.components.schemas;
const properties = { ...HorseInput.properties, ...RideInput.properties, ...HealthEventInput.properties };

const LENGTH_LIMITS: Record<string, number> = {
  'HorseInput.name': MAX_LENGTH.horseName,
  email: MAX_LENGTH.email,
  password: RANGES.passwordLength.max,
  ...Object.fromEntries(
    ['notes', 'ownership', 'feed', 'tack', 'medicalAlerts'].map((name) => [name, MAX_LENGTH.notes]),
  ),
};

test.each(['heightHands', 'weightKg', 'durationMin', 'rating', 'cost', 'eggsPerGram'] as const)(
  'the range of %s equals the server’s',
  (name) => {
    expect(RANGES[name]).toEqual({ min: properties[name].minimum, max: properties[name].maximum });
  },
);

test('the range of years equals the server’s', () => {
  expect(RANGES.year).toEqual({ min: properties.birthYear.minimum, max: properties.birthYear.maximum });
});

test('the shortest password equals the server’s', () => {
  expect(RANGES.passwordLength.min).toBe(SignUp.properties.password.minLength);
});

const textFields = Object.entries({ HorseInput, RideInput, HealthEventInput, ProviderInput, SignUp }).flatMap(
  ([schemaName, schema]) =>
    Object.entries<object>(schema.properties).flatMap(([name, property]) =>
      'maxLength' in property && name !== 'currency'
        ? [{ schemaName, name, maxLength: property.maxLength }]
        : [],
    ),
);

test.each(textFields)(
  'the longest $schemaName $name equals the server’s',
  ({ schemaName, name, maxLength }) => {
    expect(LENGTH_LIMITS[`${schemaName}.${name}`] ?? LENGTH_LIMITS[name] ?? MAX_LENGTH.label).toBe(maxLength);
  },
);
