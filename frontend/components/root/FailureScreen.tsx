import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, Screen, StateMessage } from '../ui';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen>
      <StateMessage icon="alert-circle-outline" tone="danger" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </StateMessage>
    </Screen>
  );
}
