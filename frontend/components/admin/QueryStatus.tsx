import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ServiceQuery } from '../../hooks/useServiceQuery';
import { colors, spacing } from '../../theme';
import { Button, StateMessage, Text } from '../ui';

interface QueryStatusProps {
  query: ServiceQuery<unknown>;
  /** What is being read, such as "the scan log". */
  subject: string;
}

/** Stands in for the data of `query` while it loads and after it has failed. */
export function QueryStatus({ query, subject }: QueryStatusProps) {
  if (!query.hasFailed) {
    return (
      <View accessible role="progressbar" aria-label={`Loading ${subject}`} style={styles.loading}>
        <ActivityIndicator size="large" color={colors.accent} aria-hidden />
        <Text color="textSecondary" isCentered>{`Loading ${subject}…`}</Text>
      </View>
    );
  }
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title={`Could not read ${subject}`}
      message="Nothing is lost. Try again, and restart the app if it keeps happening."
    >
      <Button label="Try again" onPress={query.reload} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
