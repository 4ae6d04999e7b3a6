const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

export { PermissionStatus } from 'expo';

export const Camera = {
  getCameraPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
  requestCameraPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
};

export function CameraView() {
  return null;
}
