import { StyleSheet, Text as NativeText } from 'react-native';

import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { colors, tones } from '../../../theme';
import { splitByMatches } from '../../../utils/searchHighlight';
import { Badge, Row, Text, TouchableRow } from '../../ui';
import type { TicketSummary } from './ticketSummary';

const WORD_JOINER = '\u2060';

interface TicketRowProps {
  summary: TicketSummary;
  /** The search whose matches are highlighted. */
  query?: string;
  onPress?(): void;
}

function highlightMatches(text: string, query: string) {
  // A native Text inherits the font of the text around it.
  return splitByMatches(text, query).map((segment, index) => (
    <NativeText key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </NativeText>
  ));
}

export function TicketRow({ summary, query = '', onPress }: TicketRowProps) {
  const { title, ticketTypeName, codeSuffix, state } = summary;
  const isStacked = useHasLargeText();
  const content = {
    label: [title, ticketTypeName, codeSuffix, state.label].join(', '),
    title: highlightMatches(title, query),
    subtitle: (
      <>
        {`${ticketTypeName} · `}
        <Text variant="codeSmall" color="textMuted">
          {highlightMatches(codeSuffix.replace('…', `…${WORD_JOINER}`), query)}
        </Text>
        {isStacked && (
          <Text variant="captionStrong" style={{ color: tones[state.tone].foreground }}>
            {`\n${state.label}`}
          </Text>
        )}
      </>
    ),
    trailing: !isStacked && <Badge label={state.label} tone={state.tone} />,
  };
  return onPress ? <TouchableRow {...content} onPress={() => onPress()} /> : <Row {...content} />;
}

const styles = StyleSheet.create({
  match: { color: colors.accent },
});
