import { FlatList, StyleSheet, View } from 'react-native';

import { SEARCH_MIN_LENGTH } from '../../../constants/limits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNow } from '../../../hooks/useNow';
import type { ServiceQuery } from '../../../hooks/useServiceQuery';
import { spacing } from '../../../theme';
import type { Pairing } from '../../../types/pairing';
import type { Ticket, TicketSearchResult } from '../../../types/tickets';
import { formatQuantity } from '../../../utils/formatting';
import { GroupHeading, ListGroup, MenuRow, StateMessage, Text } from '../../ui';
import { ListCell } from '../ListCell';
import { QueryStatus } from '../QueryStatus';
import { TicketRow } from './TicketRow';
import { summarizeTicket } from './ticketSummary';

interface LookupResultsProps {
  query: string;
  search: ServiceQuery<TicketSearchResult>;
  pairing: Pairing;
  onSelect(ticket: Ticket): void;
  onBypassUnknown(): void;
}

const INSTRUCTION = {
  icon: 'search-outline',
  tone: 'accent',
  title: 'Find a ticket',
  message: `Type at least ${SEARCH_MIN_LENGTH} characters from any part of a name or code.`,
} as const;

const NO_MATCH = {
  icon: 'help-outline',
  tone: 'neutral',
  title: 'No ticket matches',
  message: 'Check the spelling, or try the last characters of the code.',
} as const;

/** Returns null when the empty state says it all. */
function describeMatches(result: TicketSearchResult | undefined): string | null {
  if (!result) return 'Searching…';
  if (result.tickets.length === 0) return null;
  const quantity = formatQuantity(result.tickets.length, 'ticket');
  return result.hasMore ? `First ${quantity}` : quantity;
}

export function LookupResults(props: LookupResultsProps) {
  const { query, search, pairing, onSelect, onBypassUnknown } = props;
  const nowMs = useNow();
  const isTooShort = query.length < SEARCH_MIN_LENGTH;
  const isSettled = isTooShort || search.data !== undefined;
  const tickets = search.data?.tickets ?? [];
  const heading = isTooShort || search.hasFailed ? null : describeMatches(search.data);
  useAnnouncement(search.data && !isTooShort ? (heading ?? NO_MATCH.title) : null);

  const header = heading ? (
    <View style={styles.header}>
      <GroupHeading title={heading} />
      {search.data?.hasMore && (
        <Text variant="caption" color="warning">
          More tickets match. Type more to narrow the list.
        </Text>
      )}
    </View>
  ) : null;
  const emptyState = isSettled ? (
    <View style={styles.empty}>
      <StateMessage isInline {...(isTooShort ? INSTRUCTION : NO_MATCH)} />
    </View>
  ) : null;
  const footer = isSettled ? (
    <View style={styles.footer}>
      <ListGroup>
        <MenuRow
          icon="shield-checkmark-outline"
          title="Not in the list?"
          subtitle="Bypass an unknown ticket"
          onPress={onBypassUnknown}
        />
      </ListGroup>
    </View>
  ) : null;
  return (
    <FlatList
      // A new search starts at the top of the list.
      key={isTooShort ? '' : query}
      data={tickets}
      renderItem={({ item: ticket, index }) => (
        <ListCell isFirst={index === 0} isLast={index === tickets.length - 1}>
          <TicketRow
            summary={summarizeTicket(ticket, pairing, nowMs)}
            query={query}
            onPress={() => onSelect(ticket)}
          />
        </ListCell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        search.hasFailed ? <QueryStatus query={search} subject="the tickets" /> : emptyState
      }
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  header: { gap: spacing.xs, paddingBottom: spacing.sm },
  empty: { padding: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
