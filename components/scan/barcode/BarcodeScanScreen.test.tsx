import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addToCart } from '@/api/client/cart';
import { findByCode } from '@/api/client/codes';
import { useIsOnline } from '@/api/client/transport';
import { toast } from '@/components/ui/toasts';
import { BarcodeScanScreen } from './BarcodeScanScreen';

let mockScanner;
let mockOutputs;

jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn() },
  useIsFocused: () => true,
  useSegments: () => ['scan'],
}));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ top: 0, bottom: 0 }) }));
jest.mock('react-native-vision-camera', () => ({
  Camera: ({ outputs }) => void (mockOutputs = outputs),
  useCameraDevice: () => ({ hasTorch: false }),
  useCameraPermission: () => ({ hasPermission: true }),
  usePhotoOutput: () => 'photos',
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options) => (mockScanner = options) && 'codes',
}));
jest.mock('@/api/client/cart', () => ({ addToCart: jest.fn() }));
jest.mock('@/api/client/codes', () => ({ findByCode: jest.fn() }));
jest.mock('@/components/ui/toasts', () => ({ toast: jest.fn() }));

const clock = jest.spyOn(performance, 'now');

/** One frame of the phone's camera. */
async function see(atMs: number, ...codes: string[]) {
  clock.mockReturnValue(atMs);
  await act(async () => mockScanner.onBarcodeScanned(codes.map((rawValue) => ({ rawValue }))));
}
const added = () => jest.mocked(addToCart).mock.calls.map(([[{ product }]]) => product.sku);
const chooseMulti = () => fireEvent.press(screen.getByRole('switch'));

beforeEach(async () => {
  jest.clearAllMocks();
  useIsOnline.setState(true);
  jest
    .mocked(findByCode)
    .mockImplementation(async (sku) => (sku === '?' ? null : { id: sku, sku, name: sku }));
  await render(<BarcodeScanScreen />);
});

it('known bug 11: a held box counts once, and a held unknown code shows one toast', async () => {
  await chooseMulti();
  for (let atMs = 0; atMs < 5000; atMs += 33) await see(atMs, 'A', '?');
  expect(mockOutputs).toEqual(['codes']);
  expect(added()).toEqual(['A']);
  expect(jest.mocked(toast).mock.calls.filter(([text]) => text.startsWith('Не найдено'))).toHaveLength(1);

  await see(7200, 'A');
  await see(7300, 'B');
  expect(screen.getByText('Отсканировано: 3')).toBeTruthy();
  expect(router.dismissTo).not.toHaveBeenCalled();
});

it('takes one product in single mode, though two codes are in the frame', async () => {
  await see(0, 'A', 'B');
  expect(added()).toEqual(['A']);
  expect(router.dismissTo).toHaveBeenCalledWith('/cart');
});

it('reads nothing with no connection', async () => {
  await act(async () => useIsOnline.setState(false));
  await see(0, 'A');
  expect(findByCode).not.toHaveBeenCalled();
});
