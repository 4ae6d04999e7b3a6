import { toCanvas } from 'qrcode';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { CameraPreviewProps } from '../../../frontend/types/dependencies';
import './SimulatedCamera.css';

const FRAME_INTERVAL_MS = 100;
/** The picture is never decoded, and a QR code cannot hold text of every length. */
const MAX_DRAWN_CODE_LENGTH = 200;

interface SimulatedCameraProps extends CameraPreviewProps {
  presentedCode: string | null;
  isBroken: boolean;
}

function drawQrCode(canvas: HTMLCanvasElement | null, code: string): void {
  if (canvas === null) return;
  toCanvas(canvas, code.slice(0, MAX_DRAWN_CODE_LENGTH), { margin: 2, scale: 12 }).catch(
    console.error,
  );
}

/** Draws a backdrop with the presented code, and reads that code in every frame. */
export function SimulatedCamera({
  presentedCode,
  isBroken,
  isTorchOn,
  onRead,
  onError,
}: SimulatedCameraProps): ReactElement {
  const reportRead = useEffectEvent(onRead);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (isBroken) reportError();
  }, [isBroken]);

  useEffect(() => {
    if (presentedCode === null || isBroken) return;
    const timer = setInterval(() => reportRead(presentedCode), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [presentedCode, isBroken]);

  return (
    <div className="simulated-camera" data-testid="simulated-camera" data-torch={isTorchOn}>
      {presentedCode && <canvas ref={(canvas) => drawQrCode(canvas, presentedCode)} />}
    </div>
  );
}
