import { fireEvent, screen } from '@testing-library/react-native';

import { listDueItems } from '@/lib/database/dueItems';
import { listHealthEvents } from '@/lib/database/healthEvents';
import { getOutboxSummary } from '@/lib/database/refusals';
import { TEST_LOCALE } from '@/test/fakes/services';
import { createPhoneWithHorse } from '@/test/horses';
import type { Phone } from '@/test/phone';
import { advanceTime, pickDate, press, renderApp, selectOption, typeText } from '@/test/renderApp';

async function openForm(phone: Phone, type = 'Farrier') {
  const app = await renderApp(phone);
  await press('Log health event');
  await press(type, 'radio');
  return app;
}

async function saveEvents({ database }: Phone, label = 'Save event') {
  await press(label);
  return listHealthEvents(database, {});
}

async function turnOff(name: string) {
  fireEvent(screen.getByLabelText(name), 'valueChange', false);
  await advanceTime();
}

describe('the next due date', () => {
  test('acceptance 2: a farrier visit on 1 March is due on 12 April', async () => {
    await openForm(await createPhoneWithHorse());
    await pickDate(/^Date: /, '2027-03-01');
    expect(screen.getByText('Next due 12 Apr')).toBeOnTheScreen();
    await press('Save event');
    expect(screen.getByRole('button', { name: /^Farrier · Juniper, 12 Apr/ })).toBeOnTheScreen();
  });

  test('stops following the date once it is edited', async () => {
    const phone = await createPhoneWithHorse();
    await openForm(phone);
    await pickDate(/^Next due /, '2027-06-01');
    await pickDate(/^Date: /, '2027-04-10');
    expect(await saveEvents(phone)).toMatchObject([{ date: '2027-04-10', nextDueDate: '2027-06-01' }]);
  });

  test('can be turned off', async () => {
    const phone = await createPhoneWithHorse();
    await openForm(phone);
    await turnOff('Next due');
    expect(await saveEvents(phone)).toMatchObject([{ nextDueDate: null }]);
  });

  test('must be after the visit', async () => {
    await openForm(await createPhoneWithHorse());
    await pickDate(/^Next due /, '2027-04-01');
    await press('Save event');
    expect(screen.getByText('The next due date must be after the date of this visit.')).toBeOnTheScreen();
  });

  test('offers the interval that was chosen last time', async () => {
    const phone = await createPhoneWithHorse();
    await phone.addRecord('healthEvent', {
      horseId: phone.horseId,
      date: '2027-03-01',
      nextDueDate: '2027-04-05',
    });
    await openForm(phone);
    await press('5 weeks, as last time');
    expect(screen.getByText('Next due 19 May')).toBeOnTheScreen();
  });

  test('of the earlier visit stays when completion is switched off', async () => {
    const phone = await createPhoneWithHorse();
    await phone.addRecord('healthEvent', {
      horseId: phone.horseId,
      date: '2027-03-01',
      nextDueDate: '2027-04-12',
    });
    await openForm(phone);
    expect(screen.getByText('Juniper: Farrier, due 12 Apr')).toBeOnTheScreen();
    await turnOff('Marks this as done');
    await press('Save event');
    expect(await listDueItems(phone.database)).toHaveLength(2);
  });
});

describe('several records in one save', () => {
  async function fillTwoByTwoVisit(phone: Phone) {
    await phone.addRecord('horse', { name: 'Atlas' });
    const app = await openForm(phone, 'Vaccination');
    for (const name of ['All horses', 'Rabies', 'Influenza']) await press(name, 'checkbox');
    await typeText('Cost per horse', '90');
    return app;
  }

  test('each vaccine has its own due date, and each horse one cost', async () => {
    const phone = await createPhoneWithHorse();
    await fillTwoByTwoVisit(phone);
    const events = await saveEvents(phone, 'Save 4 events');
    expect(
      events
        .map((event) => `${event.horseName} ${event.vaccineName} ${event.nextDueDate} ${event.cost}`)
        .sort(),
    ).toEqual([
      'Atlas Influenza 2027-10-13 null',
      'Atlas Rabies 2028-04-13 90',
      'Juniper Influenza 2027-10-13 null',
      'Juniper Rabies 2028-04-13 90',
    ]);
  });

  test('past the free limit none is saved, and the Paywall opens', async () => {
    const phone = await createPhoneWithHorse();
    for (let index = 0; index < 7; index += 1)
      await phone.addRecord('healthEvent', { horseId: phone.horseId });
    const { getPathname } = await fillTwoByTwoVisit(phone);
    expect(await saveEvents(phone, 'Save 4 events')).toHaveLength(7);
    expect(getPathname()).toBe('/paywall');
  });
});

describe('fields', () => {
  test('a cost is read in the phone’s notation', async () => {
    const phone = await createPhoneWithHorse();
    phone.services.getLocale.mockReturnValue({ ...TEST_LOCALE, decimalSeparator: ',' });
    await openForm(phone);
    await typeText('Cost', '1.085,50');
    expect(await saveEvents(phone)).toMatchObject([{ cost: 1085.5 }]);
  });

  test('an unreadable cost gets a message and stays in the field', async () => {
    await openForm(await createPhoneWithHorse());
    await typeText('Cost', '80-90');
    await press('Save event');
    expect(screen.getByText('Enter an amount, like 85 or 85.25.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('80-90')).toBeOnTheScreen();
  });

  test('the fields of another type are not saved', async () => {
    const phone = await createPhoneWithHorse();
    await openForm(phone);
    await selectOption('Shoe type', 'Full set');
    await press('Dental', 'radio');
    expect(await saveEvents(phone)).toMatchObject([{ type: 'dental', shoeType: null }]);
  });

  test('a weight does not become an egg count', async () => {
    await openForm(await createPhoneWithHorse(), 'Weight');
    await typeText('Weight', '540');
    await press('Deworming', 'radio');
    await press('Egg count', 'radio');
    expect(screen.queryByDisplayValue('540')).toBeNull();
  });

  test('a message goes once its cause is corrected in another field', async () => {
    await openForm(await createPhoneWithHorse(), 'Vaccination');
    await press('Save event');
    await press('More vaccines');
    await typeText('Another vaccine', 'Hendra');
    expect(screen.queryByText('Choose at least one vaccine.')).toBeNull();
  });

  test('a vaccination needs a vaccine', async () => {
    await openForm(await createPhoneWithHorse(), 'Vaccination');
    await press('Save event');
    expect(screen.getByText('Choose at least one vaccine.')).toBeOnTheScreen();
  });

  test('a typed vaccine is saved with its lot number', async () => {
    const phone = await createPhoneWithHorse();
    await openForm(phone, 'Vaccination');
    await press('More vaccines');
    await typeText('Another vaccine', 'Hendra v.2');
    await press('More details');
    await typeText('Lot number', 'A123');
    expect(await saveEvents(phone)).toMatchObject([{ vaccineName: 'Hendra v.2', lotNumber: 'A123' }]);
  });

  test('an egg count shows its class and completes the due item', async () => {
    const phone = await createPhoneWithHorse();
    await phone.addRecord('healthEvent', {
      horseId: phone.horseId,
      type: 'deworming',
      date: '2027-01-20',
      nextDueDate: '2027-04-21',
    });
    await openForm(phone, 'Deworming');
    await press('Egg count', 'radio');
    await typeText('Eggs per gram', '350');
    expect(screen.getByText('Moderate shedder')).toBeOnTheScreen();
    await press('Save event');
    expect(await listDueItems(phone.database)).toMatchObject([
      { eggsPerGram: 350, nextDueDate: '2027-07-14' },
    ]);
  });

  test('a weight out of range names the range in the user’s units', async () => {
    await openForm(await createPhoneWithHorse({}, { units: 'imperial' }), 'Weight');
    await typeText('Weight', '90');
    await press('Save event');
    expect(screen.getByText('Enter a weight between 111 and 3306 lb.')).toBeOnTheScreen();
  });

  test('a weight can be estimated from girth and length', async () => {
    const phone = await createPhoneWithHorse();
    await openForm(phone, 'Weight');
    await press('Estimate from girth and length');
    await typeText('Heart girth', '190');
    await typeText('Body length', '163');
    await press('Use 494 kg');
    expect(await saveEvents(phone)).toMatchObject([{ weightKg: 494 }]);
  });

  test('a provider added from the form is selected', async () => {
    const phone = await createPhoneWithHorse();
    await openForm(phone);
    await selectOption('Provider', 'Add a provider…');
    await typeText('Name', 'Oakridge Forge');
    await press('Save provider');
    expect(await saveEvents(phone)).toMatchObject([{ providerName: 'Oakridge Forge' }]);
  });
});

describe('editing', () => {
  async function openWeightCheck() {
    const phone = await createPhoneWithHorse({}, { units: 'imperial' });
    const id = await phone.addRecord('healthEvent', {
      horseId: phone.horseId,
      type: 'weight',
      weightKg: 565.37,
    });
    await renderApp(phone, `/health-event-form?id=${id}`);
    return phone;
  }

  test('a weight that was not edited keeps its exact value', async () => {
    const phone = await openWeightCheck();
    await typeText('Notes', 'After worming');
    expect(await saveEvents(phone)).toMatchObject([{ weightKg: 565.37, notes: 'After worming' }]);
  });

  test.each([{ lotNumber: 'A123' }, { nextDueDate: '2027-09-01' }, { nextDueDate: null }])(
    'correcting the name of a vaccine keeps %j',
    async (fields) => {
      const phone = await createPhoneWithHorse();
      const id = await phone.addEvent({ type: 'vaccination', vaccineName: 'Rabis', ...fields });
      await renderApp(phone, `/health-event-form?id=${id}`);
      await selectOption('Vaccine', 'Rabies');
      expect(await saveEvents(phone)).toMatchObject([{ vaccineName: 'Rabies', ...fields }]);
    },
  );

  test('nothing is queued when nothing changed', async () => {
    const phone = await openWeightCheck();
    await press('Save event');
    expect((await getOutboxSummary(phone.database)).unsyncedCount).toBe(0);
  });

  test('a delete is saved once Undo has expired', async () => {
    const { database } = await openWeightCheck();
    await press('Delete event');
    expect(await listHealthEvents(database, {})).toHaveLength(1);
    await advanceTime(5_000);
    expect(await listHealthEvents(database, {})).toHaveLength(0);
  });

  test('an undone delete queues nothing', async () => {
    const { database } = await openWeightCheck();
    await press('Delete event');
    await press('Undo');
    await advanceTime(5_000);
    expect((await getOutboxSummary(database)).unsyncedCount).toBe(0);
  });
});
