import { buildFileName, getDocumentPath, getFileDate, getFileTitle } from './filePaths';

test.each([
  ['Éowyn', 'Éowyn 2027-04-14.pdf'],
  ['Salt/Pepper #2: "Jr"?', 'Salt Pepper 2 Jr 2027-04-14.pdf'],
  ['.38 Special', '38 Special 2027-04-14.pdf'],
])('the title %j gives the file name %j', (title, expectedName) => {
  expect(buildFileName(title, '2027-04-14', 'pdf')).toBe(expectedName);
});

test('a file name gives back its title and date', () => {
  const fileName = buildFileName('Mr. Ed 2020-01-01 health records', '2027-04-14', 'csv');
  expect([getFileTitle(fileName), getFileDate(fileName)]).toEqual([
    'Mr. Ed 2020-01-01 health records',
    '2027-04-14',
  ]);
});

test('a document stays in its own directory, whatever its name', () => {
  expect(getDocumentPath('user', 'id', '../other.csv')).toBe('user/documents/id/other.csv');
});
