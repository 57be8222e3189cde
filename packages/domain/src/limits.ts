/** The server's validation limits. limits.test.ts compares them with openapi.json. */
export const MAX_LENGTH = { horseName: 40, label: 100, notes: 10_000, email: 254 } as const;

export const RANGES = {
  passwordLength: { min: 8, max: 128 },
  heightHands: { min: 8, max: 20 },
  weightKg: { min: 50, max: 1500 },
  year: { min: 1900, max: 2200 },
  durationMin: { min: 1, max: 600 },
  rating: { min: 1, max: 10 },
  cost: { min: 0, max: 999_999_999 },
  eggsPerGram: { min: 0, max: 50_000 },
} as const;
