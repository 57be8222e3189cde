import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { pickDevicePhoto } from './devicePhotos';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  const result = {
    canceled: false as const,
    assets: [{ uri: 'file:///original.heic', width: 0, height: 0 }],
  };
  jest.mocked(launchCameraAsync).mockResolvedValue(result);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///resized.jpg' });
});

function setCameraPermission(granted: boolean) {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
  [800, 600, { width: 800 }],
])('a photo of %i × %i is resized to %j', async (width, height, expectedSize) => {
  Object.assign(mockImage, { width, height });
  await pickDevicePhoto('library');
  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('the camera’s photo is returned as a new JPEG', async () => {
  setCameraPermission(true);
  expect(await pickDevicePhoto('camera')).toEqual({ status: 'picked', uri: 'file:///resized.jpg' });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a denied permission does not open the camera', async () => {
  setCameraPermission(false);
  expect(await pickDevicePhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('the library asks for no permission', async () => {
  await pickDevicePhoto('library');
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('closing the picker is a cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDevicePhoto('library')).toEqual({ status: 'cancelled' });
});
