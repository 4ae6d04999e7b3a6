export type CameraFacing = 'back' | 'front';

export interface Settings {
  sound: boolean;
  vibration: boolean;
  /** How long an admission stays on screen. A refusal stays twice as long. */
  dismissMs: number;
  showHolder: boolean;
  cameraFacing: CameraFacing;
  keyboardScanner: boolean;
}
