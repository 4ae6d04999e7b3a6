import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text, Touchable } from '../ui';

interface ServerSummaryProps {
  host: string;
  /** Without it, the server cannot be changed. */
  onChange?(): void;
}

export function ServerSummary({ host, onChange }: ServerSummaryProps) {
  const summary = (
    <Text variant="caption" color="textMuted" isCentered>
      {`Server: ${host}`}
      {onChange && ' · '}
      {onChange && (
        <Text variant="caption" color="accent">
          Change
        </Text>
      )}
    </Text>
  );
  if (!onChange) return summary;
  return (
    <Touchable label={`Change server ${host}`} onPress={() => onChange()} style={styles.button}>
      {summary}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.md },
});
