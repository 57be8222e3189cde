import { normalizeText, removeDuplicateNames, sanitizeText } from './text';

test('case, accents and white space do not distinguish text', () => {
  expect(normalizeText('  Éowyn  Søren’s ')).toBe("eowyn soren's");
});

test('"Hack", "hack" and "hack " are one name', () => {
  expect(removeDuplicateNames(['Hack', 'hack', 'hack '])).toEqual(['Hack']);
});

test('sanitizing removes what the server refuses and keeps emoji', () => {
  expect(sanitizeText('a\0b\ud83d 🐴')).toBe('ab 🐴');
});
