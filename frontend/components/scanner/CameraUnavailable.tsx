import type { ReactNode } from 'react';

import type { CameraAccess } from '../../hooks/useCameraAccess';
import { Button, StateMessage } from '../ui';

interface CameraUnavailableProps {
  access: CameraAccess;
  /** What the camera would read, such as "tickets". */
  subject: string;
  /** The way to carry on without the camera. */
  children: ReactNode;
}

/** Explains why the camera is not running. It is empty while the permission is being read. */
export function CameraUnavailable({ access, subject, children }: CameraUnavailableProps) {
  const purpose = `Gateline uses the camera only to read ${subject}.`;
  switch (access.status) {
    case 'undetermined':
      return (
        <StateMessage
          icon="camera-outline"
          tone="accent"
          title="Turn on the camera"
          message={`${purpose} No picture is saved.`}
        >
          <Button label="Allow camera" onPress={access.requestPermission} />
          {children}
        </StateMessage>
      );
    case 'denied':
      return (
        <StateMessage
          icon="videocam-off-outline"
          tone="warning"
          title="Camera access is off"
          message={`${purpose} Allow it in system settings to start scanning.`}
        >
          <Button label="Open settings" onPress={access.openSystemSettings} />
          {children}
        </StateMessage>
      );
    case 'failed':
      return (
        <StateMessage
          icon="videocam-off-outline"
          tone="danger"
          title="Camera did not start"
          message="Close any other app that uses the camera, then try again."
        >
          <Button label="Retry" onPress={access.retry} />
          {children}
        </StateMessage>
      );
    default:
      return null;
  }
}
