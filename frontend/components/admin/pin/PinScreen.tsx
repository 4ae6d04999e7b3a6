import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { PIN_LENGTH } from '../../../constants/limits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { usePinEntry, type PinEntry } from '../../../hooks/usePinEntry';
import { colors, iconSizes, sizes, spacing } from '../../../theme';
import type { Event } from '../../../types/api';
import { formatQuantity } from '../../../utils/formatting';
import { Icon, IconButton, navigateBack, Screen, Text } from '../../ui';
import { PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';

interface PinScreenProps {
  event: Event;
  /** The route that replaces this screen after the correct PIN. */
  destination: Href;
}

function describeError({ status, remainingAttemptCount }: PinEntry): string | null {
  if (status === 'failed') return 'Could not check the PIN. Try again.';
  if (status !== 'rejected') return null;
  return `Wrong PIN. ${formatQuantity(remainingAttemptCount, 'try', 'tries')} left.`;
}

export function PinScreen({ event, destination }: PinScreenProps) {
  const entry = usePinEntry(event);
  const isCompact = useIsCompact();
  const isLocked = entry.lockoutSeconds > 0;
  const isAccepted = entry.status === 'accepted';
  const title = isLocked ? 'Keypad locked' : 'Supervisor PIN';
  const error = describeError(entry);
  const instruction = isLocked
    ? `Too many wrong entries.${isCompact ? '\n' : ' '}Try again in ${entry.lockoutSeconds} s.`
    : `Enter the ${PIN_LENGTH}-digit event PIN`;

  useAnnouncement(error ?? title);
  useEffect(() => {
    // This waits for a render, because the admin routes exist only after the unlock has rendered.
    if (isAccepted) router.replace(destination);
  }, [isAccepted, destination]);

  return (
    <Screen header={<IconButton label="Close" icon="close" onPress={navigateBack} />}>
      <View style={styles.content}>
        <View style={styles.prompt}>
          {!isCompact && (
            <Icon
              name={isLocked ? 'time-outline' : 'lock-closed-outline'}
              size={iconSizes.xl}
              color={isLocked ? colors.danger : colors.accent}
            />
          )}
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text color={error ? 'danger' : 'textSecondary'} isCentered>
            {error ?? instruction}
          </Text>
          <PinDots digitCount={entry.digitCount} isRejected={entry.status === 'rejected'} />
        </View>
        <PinKeypad isDisabled={isLocked} onDigit={entry.addDigit} onDelete={entry.deleteDigit} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.md },
  prompt: {
    flexGrow: 1,
    maxHeight: sizes.pinPrompt,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
