import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { Row } from './Row';
import { Text } from './Text';

interface ValueRowProps {
  title: string;
  value: string;
  valueColor?: ColorName;
}

export function ValueRow({ title, value, valueColor }: ValueRowProps) {
  return (
    <Row
      label={`${title}: ${value}`}
      title={title}
      titleVariant="body"
      titleColor="textSecondary"
      trailing={
        <Text variant="bodyStrong" color={valueColor} isTabular style={styles.value}>
          {value}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', textAlign: 'right' },
});
