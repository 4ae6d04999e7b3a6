import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ServiceQuery } from '../../hooks/useServiceQuery';
import { colors } from '../../theme';
import { Button, StateMessage } from '../ui';

interface QueryStatusProps {
  query: ServiceQuery<unknown>;
  /** What is being read, such as "the scan log". */
  subject: string;
}

/** Stands in for the data of `query` while it loads and after it has failed. */
export function QueryStatus({ query, subject }: QueryStatusProps) {
  if (!query.hasFailed) {
    return (
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={`Loading ${subject}`}
        color={colors.accent}
        style={styles.spinner}
      />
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
  spinner: { flexGrow: 1 },
});
