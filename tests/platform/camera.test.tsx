import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { camera } from '../../frontend/services/platform/camera';

jest.mock('expo-camera', () => jest.requireActual('./mocks/expoCamera'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

function createPreview(props = {}) {
  return (
    <camera.Preview
      facing="back"
      isTorchOn={false}
      onRead={jest.fn()}
      onError={jest.fn()}
      {...props}
    />
  );
}

function getCameraViewProps() {
  return screen.UNSAFE_getByType(CameraView).props;
}

describe('camera preview', () => {
  it('scans QR codes and the common 1D and 2D barcodes', () => {
    render(createPreview());

    expect(getCameraViewProps().barcodeScannerSettings.barcodeTypes).toEqual(
      expect.arrayContaining(['qr', 'aztec', 'pdf417', 'datamatrix', 'code128', 'code39', 'ean13']),
    );
  });

  it.each(['autofocus', 'active', 'children'])('leaves the %s prop unset', (propName) => {
    render(createPreview());

    expect(getCameraViewProps()).not.toHaveProperty(propName);
  });

  it.each([
    ['back', true],
    ['front', false],
  ])('with the torch on and the %s camera, sets enableTorch to %s', (facing, enableTorch) => {
    render(createPreview({ facing, isTorchOn: true }));

    expect(getCameraViewProps()).toMatchObject({ facing, enableTorch });
  });

  it.each([
    ['raw rather than the display value', { raw: 'tel:0123', data: '0123' }, 'tel:0123'],
    ['data when raw is absent', { data: 'TICKET-1' }, 'TICKET-1'],
    ['data when raw is the string "null"', { raw: 'null', data: 'TICKET-1' }, 'TICKET-1'],
  ])('reads %s', (_description, barcode, expectedCode) => {
    const onRead = jest.fn();
    render(createPreview({ onRead }));

    getCameraViewProps().onBarcodeScanned(barcode);

    expect(onRead.mock.calls).toEqual([[expectedCode]]);
  });

  it.each([{ raw: 'null', data: 'null' }, { data: '' }, { data: null }])(
    'ignores the barcode %j, which has no value',
    (barcode) => {
      const onRead = jest.fn();
      render(createPreview({ onRead }));

      getCameraViewProps().onBarcodeScanned(barcode);

      expect(onRead).not.toHaveBeenCalled();
    },
  );

  it('keeps one callback attached and forwards reads to the latest onRead', () => {
    const latestOnRead = jest.fn();
    render(createPreview());
    const firstCallback = getCameraViewProps().onBarcodeScanned;
    screen.rerender(createPreview({ onRead: latestOnRead }));

    firstCallback({ data: 'TICKET-1' });

    expect(getCameraViewProps().onBarcodeScanned).toBe(firstCallback);
    expect(latestOnRead).toHaveBeenCalledWith('TICKET-1');
  });

  it('calls onError when the camera fails to start', () => {
    const onError = jest.fn();
    render(createPreview({ onError }));

    getCameraViewProps().onMountError({ message: 'Camera is in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('camera permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', false, 'denied'],
    ['denied', true, Platform.select({ android: 'undetermined', ios: 'denied' })],
  ])('maps %s with canAskAgain=%s to %s', async (status, canAskAgain, expectedPermission) => {
    Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain });

    expect(await camera.getPermission()).toBe(expectedPermission);
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('maps a prompt that ends with granted=%s to %s', async (granted, expectedPermission) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted, canAskAgain: true });

    expect(await camera.requestPermission()).toBe(expectedPermission);
  });

  it('opens the system settings', async () => {
    await camera.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
