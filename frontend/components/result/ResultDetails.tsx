import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { fontFamilies, radii, sizes, spacing, type ResultStyle } from '../../theme';
import { Text } from '../ui';
import type { OutcomeDescription } from './describeOutcome';

interface ResultDetailsProps {
  description: OutcomeDescription;
  resultStyle: ResultStyle;
}

export function ResultDetails({ description, resultStyle }: ResultDetailsProps) {
  const { holderName, ticketTypeName, codeSuffix, explanation } = description;
  const isCompact = useIsCompact();
  const textColor = { color: resultStyle.text };
  return (
    <View
      style={[styles.panel, isCompact && styles.compact, { backgroundColor: resultStyle.panel }]}
    >
      {holderName && (
        <Text variant={isCompact ? 'heading' : 'holder'} numberOfLines={2} style={textColor}>
          {holderName}
        </Text>
      )}
      <View style={styles.ticket}>
        <Text
          variant={isCompact ? 'bodyStrong' : 'subheading'}
          numberOfLines={2}
          style={[styles.ticketType, textColor]}
        >
          {ticketTypeName}
        </Text>
        <Text variant="code" style={textColor}>
          {codeSuffix}
        </Text>
      </View>
      {explanation.length > 0 && (
        <View style={[styles.explanation, { borderColor: resultStyle.divider }]}>
          <Text style={textColor}>
            {explanation.map(({ text, isEmphasized }) => (
              <Text key={text} style={[textColor, isEmphasized && styles.emphasized]}>
                {text}
              </Text>
            ))}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.lg + spacing.xs, borderRadius: radii.panel },
  compact: { padding: spacing.lg },
  ticket: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // The suffix moves to its own line only when enlarged text makes it wider than the other half.
  ticketType: { flexGrow: 1, flexBasis: '50%' },
  explanation: { marginTop: spacing.sm, paddingTop: spacing.md, borderTopWidth: sizes.border },
  emphasized: { fontFamily: fontFamilies.bold },
});
