import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { listHorses } from '@/lib/database/horses';
import { buildPhotoUri } from '@/lib/files/filePaths';
import { signOut } from '@/store/sessionThunks';
import { PICKED_PHOTO } from '@/test/fakes/files';
import { createFileServer } from '@/test/fakes/fileServer';
import { buildErrorResponse } from '@/test/fakes/responses';
import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp } from '@/test/renderApp';

const FIRST_RETRY_MS = 2_000;

async function createBarn(photoUri: string | null = null) {
  const phone = await createPhone();
  const server = createFileServer(phone.user);
  phone.services.fetch.mockImplementation(server.fetch);
  const horseId = await phone.addRecord('horse', { photoUri });
  return { ...phone, server, files: phone.services.files, formUrl: `/horse-form?id=${horseId}` };
}

type Barn = Awaited<ReturnType<typeof createBarn>>;

async function savePhoto(phone: Barn) {
  const app = await renderApp(phone, phone.formUrl);
  await press('Choose photo');
  await press('Save horse');
  return app;
}

function queryPhoto() {
  return screen.queryAllByTestId('horse-photo')[0] ?? null;
}

async function returnToApp(phone: Barn) {
  act(() => phone.setForeground(true));
  await advanceTime();
}

describe('picking', () => {
  test.each([
    ['Take photo', 'camera'],
    ['Choose photo', 'library'],
  ])('"%s" shows a photo from the %s', async (label, source) => {
    const phone = await createBarn();
    await renderApp(phone, phone.formUrl);
    await press(label);
    expect(phone.files.pickPhoto).toHaveBeenCalledWith(source);
    expect(queryPhoto()).toBeOnTheScreen();
  });

  test('a denied camera leads to the system settings', async () => {
    const phone = await createBarn();
    phone.files.pickPhoto.mockResolvedValue({ status: 'denied' });
    await renderApp(phone, phone.formUrl);
    await press('Take photo');
    await press('Open settings');
    expect(phone.services.openSystemSettings).toHaveBeenCalled();
  });

  test('an unreadable photo is reported, and the earlier one stays', async () => {
    const phone = await createBarn();
    await renderApp(phone, phone.formUrl);
    await press('Choose photo');
    phone.files.pickPhoto.mockRejectedValue(new Error('Could not decode the image.'));
    await press('Choose photo');
    expect(screen.getByText(/Couldn’t open that photo/)).toBeOnTheScreen();
    expect(queryPhoto()).toBeOnTheScreen();
  });

  test('a full disk is reported', async () => {
    const phone = await createBarn();
    phone.files.importFile.mockRejectedValue(new Error('No space left on device.'));
    await renderApp(phone, phone.formUrl);
    await press('Choose photo');
    expect(screen.getByText(/Check that it has free space/)).toBeOnTheScreen();
  });
});

describe('uploading', () => {
  test('a saved photo is uploaded under the horse’s photoUri', async () => {
    const phone = await createBarn();
    await savePhoto(phone);
    const [horse] = await listHorses(phone.database);
    const uploads = [...phone.server.filesById].map(([id, { content }]) => [buildPhotoUri(id), [...content]]);
    expect(uploads).toEqual([[horse!.photoUri, [...PICKED_PHOTO]]]);
  });

  test('a sync neither uploads nor deletes the photo of an unsaved form', async () => {
    const phone = await createBarn();
    await renderApp(phone, phone.formUrl);
    await press('Choose photo');
    await returnToApp(phone);
    expect(phone.server.putFile).not.toHaveBeenCalled();
    expect(phone.files.contentByPath.size).toBe(1);
  });

  test('a photo saved offline is uploaded after a restart', async () => {
    const phone = await createBarn();
    phone.services.fetch.mockRejectedValue(new TypeError('Network request failed'));
    (await savePhoto(phone)).unmount();
    phone.services.fetch.mockImplementation(phone.server.fetch);
    await renderApp(phone);
    expect(phone.server.filesById.size).toBe(1);
  });

  test('a server error is retried', async () => {
    const phone = await createBarn();
    phone.server.putFile.mockResolvedValueOnce(buildErrorResponse(500, 'internal_error'));
    await savePhoto(phone);
    await advanceTime(FIRST_RETRY_MS);
    expect([phone.server.putFile.mock.calls.length, phone.server.filesById.size]).toEqual([2, 1]);
  });

  test('a photo waits while its horse is refused', async () => {
    const phone = await createBarn();
    phone.server.putRecord.mockImplementation(async () => buildErrorResponse(402, 'plan_limit_reached'));
    await savePhoto(phone);
    expect(phone.server.putRecord).toHaveBeenCalled();
    expect(phone.server.putFile).not.toHaveBeenCalled();
  });

  test('a refusal is told at once', async () => {
    const phone = await createBarn();
    phone.server.putFile.mockResolvedValueOnce(buildErrorResponse(422, 'unsupported_file'));
    await savePhoto(phone);
    expect(
      screen.getByText(/new photo is only on this phone, because the file couldn’t be read/),
    ).toBeOnTheScreen();
  });

  test('a refused photo can be sent again from the form', async () => {
    const phone = await createBarn();
    phone.server.putFile.mockResolvedValueOnce(buildErrorResponse(422, 'unsupported_file'));
    (await savePhoto(phone)).unmount();
    await renderApp(phone, phone.formUrl);
    await press('Try the backup again');
    expect(phone.server.filesById.size).toBe(1);
  });
});

describe('on a second phone', () => {
  const photoId = randomUUID();

  test('a photo is downloaded once, and kept', async () => {
    const phone = await createBarn(buildPhotoUri(photoId));
    phone.server.addFile(photoId, PICKED_PHOTO);
    (await renderApp(phone)).unmount();
    await renderApp(phone, '/horses');
    expect(queryPhoto()).toBeOnTheScreen();
    expect(phone.server.getFile).toHaveBeenCalledTimes(1);
  });

  test('a photo that arrives after its horse appears with the next sync', async () => {
    const phone = await createBarn(buildPhotoUri(photoId));
    await renderApp(phone, '/horses');
    expect(queryPhoto()).toBeNull();
    phone.server.addFile(photoId, PICKED_PHOTO);
    await returnToApp(phone);
    expect(queryPhoto()).toBeOnTheScreen();
  });

  test('a download that ends after Sign out leaves no file', async () => {
    const phone = await createBarn(buildPhotoUri(photoId));
    let respond = (_response: Response) => {};
    phone.server.getFile.mockReturnValue(new Promise((resolve) => (respond = resolve)));
    const { store } = await renderApp(phone);
    await act(() => store.dispatch(signOut()));
    respond(new Response(PICKED_PHOTO));
    await advanceTime();
    expect(phone.server.getFile).toHaveBeenCalled();
    expect(phone.files.contentByPath.size).toBe(0);
  });
});

describe('cleanup', () => {
  test('a removed photo leaves the horse and the phone', async () => {
    const phone = await createBarn();
    (await savePhoto(phone)).unmount();
    await renderApp(phone, phone.formUrl);
    await press('Remove photo');
    await press('Save horse');
    expect(await listHorses(phone.database)).toMatchObject([{ photoUri: null }]);
    expect(phone.files.contentByPath.size).toBe(0);
  });

  test('the next start deletes the photo of a form that was not saved', async () => {
    const phone = await createBarn();
    const app = await renderApp(phone, phone.formUrl);
    await press('Choose photo');
    app.unmount();
    await renderApp(phone);
    expect(phone.files.importFile).toHaveBeenCalled();
    expect(phone.files.contentByPath.size).toBe(0);
  });
});
