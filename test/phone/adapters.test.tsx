import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Text } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureView, IMAGE_SIZES } from '@/components/export/capture';
import { PAPER_SIZES } from '@/components/export/print-document';
import { DeviceDateInput } from '@/device/DeviceDateInput';
import { deviceFiles, writeCacheFile } from '@/device/files';
import { devicePhotos } from '@/device/photos';
import { devicePrinting } from '@/device/printing';
import { deviceSharing } from '@/device/sharing';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const IMAGE = { name: 'lineup.png', mimeType: 'image/png', encoding: 'base64', content: 'AQID' };

beforeEach(() => jest.clearAllMocks());

describe('photos', () => {
  test('a denied permission saves nothing', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await devicePhotos.saveImage(IMAGE)).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });

  test('a write-only permission saves the decoded image', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await devicePhotos.saveImage(IMAGE)).toBe('saved');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect([...(await deviceFiles.readBytes(Asset.create.mock.calls[0][0]))]).toEqual([1, 2, 3]);
  });
});

test('a cancelled share resolves, having offered a named file', async () => {
  shareAsync.mockResolvedValue(undefined);
  await expect(deviceSharing.shareFile(IMAGE)).resolves.toBeUndefined();
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*lineup\.png$/), {
    mimeType: 'image/png',
  });
});

test('clearing the cache deletes exported files', async () => {
  const uri = writeCacheFile(IMAGE);
  await deviceFiles.clearCache();
  expect(new File(uri).exists).toBe(false);
});

describe('printing', () => {
  test('a dismissed dialog is not an error', async () => {
    printAsync.mockRejectedValue(
      Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
    );
    await expect(devicePrinting.printHtml('', PAPER_SIZES.en)).resolves.toBeUndefined();
  });

  test('any other error is rethrown', async () => {
    printAsync.mockRejectedValue(new Error('No printer'));
    await expect(devicePrinting.printHtml('', PAPER_SIZES.en)).rejects.toThrow('No printer');
  });
});

test.each([1, 2, 2.625, 3])(
  'a capture at pixel ratio %s yields 1080 × 1920 pixels',
  async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    await captureView({}, IMAGE_SIZES.story);
    const { width, height } = captureRef.mock.calls[0][1];
    const nativeScale = Platform.OS === 'ios' ? pixelRatio : 1;
    expect([width * nativeScale, height * nativeScale].map(Math.round)).toEqual([1080, 1920]);
  },
);

test('the date input reports the picked date', () => {
  const pickedDate = new Date(2027, 2, 13);
  const onChange = jest.fn();
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, pickedDate));
  render(
    <DeviceDateInput
      mode="date"
      value={new Date(0)}
      onChange={onChange}
      testID="date"
      renderField={(onPress) => <Text testID="date" onPress={onPress} />}
    />,
  );
  if (Platform.OS === 'android') fireEvent.press(screen.getByTestId('date'));
  else
    fireEvent(screen.getByTestId('date'), 'change', {
      nativeEvent: { timestamp: pickedDate.getTime() },
    });
  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
