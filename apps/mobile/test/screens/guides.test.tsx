import { listGuides } from '@hoofnote/guides/guides';
import { screen } from '@testing-library/react-native';

import { listHealthEvents } from '@/lib/database/healthEvents';
import { createPhone, type Phone } from '@/test/phone';
import { press, renderApp } from '@/test/renderApp';

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

async function openGuide(title: RegExp, phone?: Phone) {
  const app = await renderApp(phone ?? (await createPhone()), '/guides');
  await press(title);
  return app;
}

test.each(listGuides('metric').filter(({ id }) => id !== 'emergency'))(
  '$title shows every section, its sources and its disclaimer',
  async ({ id, sections, sources, disclaimer }) => {
    await renderApp(await createPhone(), `/guide?id=${id}`);
    for (const text of [...sections.map(({ body }) => body), ...sources, disclaimer]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  },
);

test('vaccines are grouped into core and risk-based', async () => {
  await openGuide(/^Vaccination Guide/);
  const expectedOrder = ['Core vaccines', 'Rabies', 'Risk-based vaccines', 'Influenza', 'How the UK differs'];
  expect(listHeadings().filter((heading) => expectedOrder.includes(heading))).toEqual(expectedOrder);
});

test('a vaccine shows its booster frequency', async () => {
  await renderApp(await createPhone(), '/guide?id=vaccination&sectionId=vaccination-influenza');
  expect(screen.getAllByText(/^Every (year|6 months)$/)[0]).toHaveTextContent('Every 6 months');
});

test('a vaccine is logged from its entry', async () => {
  const phone = await createPhone();
  await phone.addRecord('horse');
  await openGuide(/^Vaccination Guide/, phone);
  await press('Log Rabies');
  await press(/^Save/);
  expect(await listHealthEvents(phone.database, {})).toMatchObject([
    { type: 'vaccination', vaccineName: 'Rabies' },
  ]);
});

test('logging a vaccine at the free limit opens the Paywall', async () => {
  const phone = await createPhone();
  const horseId = await phone.addRecord('horse');
  for (let index = 0; index < 10; index++) await phone.addRecord('healthEvent', { horseId });
  const { getPathname } = await openGuide(/^Vaccination Guide/, phone);
  await press('Log Rabies');
  expect(getPathname()).toBe('/paywall');
});

test('the Deworming Rotation leads with testing first', async () => {
  await openGuide(/^Deworming Rotation/);
  expect(listHeadings().slice(0, 2)).toEqual(['Deworming Rotation', 'Test first, then treat']);
});

test('a linked section comes first', async () => {
  await renderApp(await createPhone(), '/guide?id=deworming&sectionId=deworming-safety');
  expect(listHeadings()[1]).toBe('Safety warnings');
});

test('an unknown guide is not found', async () => {
  await renderApp(await createPhone(), '/guide?id=unknown');
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
