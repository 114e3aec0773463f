import { isIos, newPhone } from '../phone';

const loadCamera = () => require('../../src/device/barcode-camera');

let phone;

beforeEach(() => {
  phone = newPhone();
});

describe('useCameraAccess', () => {
  const renderAccess = () => phone.ui.renderHook(loadCamera().useCameraAccess).result;
  const timesAsked = () =>
    phone.camera.modules.CameraView.requestCameraPermission.mock.calls.length;

  test.each(['granted', 'denied'])('asks on mount and reports %s', async answer => {
    phone.camera.userAnswer = answer;
    const access = renderAccess();
    expect(access.current).toBe('asking');
    await phone.ui.waitFor(() => expect(access.current).toBe(answer));
  });

  test('sees a permission given in the settings, without asking again', async () => {
    phone.camera.userAnswer = 'denied';
    const access = renderAccess();
    await phone.ui.waitFor(() => expect(access.current).toBe('denied'));
    phone.camera.status = 'granted';
    phone.ui.act(() => phone.system.setAppState('active'));
    expect(access.current).toBe('granted');
    expect(timesAsked()).toBe(1);
  });

  test('does not ask on a device with no camera', () => {
    phone.camera.devices = [];
    expect(renderAccess().current).toBe('absent');
    expect(timesAsked()).toBe(0);
  });
});

describe('BarcodeCamera', () => {
  let onScan, onError, nativeView;

  beforeEach(() => {
    const { BarcodeCamera } = loadCamera();
    [onScan, onError] = [jest.fn(), jest.fn()];
    const view = phone.ui.render(<BarcodeCamera active onScan={onScan} onError={onError} />);
    nativeView = view.UNSAFE_getByType('CameraView').props;
  });

  test.each([
    ['ean-13', '4006381333931'],
    ['ean-8', '96385074'],
    ['upc-e', '04252614'],
    ['qr', 'https://example.test/kit'],
  ])('reports %s with its type', (type, value) => {
    expect(nativeView.codeScannerOptions.codeTypes).toContain(type);
    nativeView.onCodeScanned(phone.camera.frameOf(type, value));
    expect(onScan.mock.calls).toEqual([[{ type, value }]]);
  });

  test('reports UPC-A as the platform reads it', () => {
    nativeView.onCodeScanned(phone.camera.frameOf('upc-a', '050000463916'));
    expect(onScan).toHaveBeenCalledWith(
      isIos ? { type: 'ean-13', value: '0050000463916' } : { type: 'upc-a', value: '050000463916' },
    );
  });

  test('ignores a code with no text, and one of an unknown type', () => {
    nativeView.onCodeScanned(phone.camera.frameOf('qr', null));
    nativeView.onCodeScanned(phone.camera.frameOf('unknown', '123'));
    expect(onScan).not.toHaveBeenCalled();
  });

  test('reports a camera that fails', () => {
    nativeView.onError({ nativeEvent: { code: 'device/camera-already-in-use', message: 'Busy' } });
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
