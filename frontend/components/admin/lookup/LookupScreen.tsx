import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { SEARCH_MAX_LENGTH } from '../../../constants/limits';
import { useAdminStore, useScannerStore } from '../../../hooks/useStores';
import { useTicketSearch } from '../../../hooks/useTicketQueries';
import type { Pairing } from '../../../types/pairing';
import type { Ticket } from '../../../types/tickets';
import { BackHeader, Screen, TextField } from '../../ui';
import { useBypassTicket } from '../bypass/BypassTicketContext';
import { LookupResults } from './LookupResults';
import { TicketSheet } from './TicketSheet';

export function LookupScreen({ pairing }: { pairing: Pairing }) {
  const recordInteraction = useAdminStore((state) => state.recordInteraction);
  const admitTicket = useScannerStore((state) => state.admitTicket);
  const [, setBypassTicket] = useBypassTicket();
  const [text, setText] = useState('');
  const [selectedTicketId, setSelectedTicketId] = useState<string | null>(null);
  const query = text.trim();
  const search = useTicketSearch(query);
  // Taken from the current results, so that the open sheet shows an admission at another gate.
  const selectedTicket = search.data?.tickets.find((ticket) => ticket.id === selectedTicketId);

  function changeText(newText: string): void {
    recordInteraction();
    setSelectedTicketId(null);
    setText(newText);
  }

  function openSheet(ticket: Ticket): void {
    Keyboard.dismiss();
    setSelectedTicketId(ticket.id);
  }

  function handleAdmit(ticket: Ticket): void {
    setSelectedTicketId(null);
    void admitTicket(ticket.code);
  }

  function openBypass(ticket: Ticket | null): void {
    Keyboard.dismiss();
    setSelectedTicketId(null);
    setBypassTicket(ticket);
    router.navigate('/admin/bypass');
  }

  return (
    <Screen
      header={<BackHeader title="Manual lookup" />}
      isScrollable={false}
      overlay={
        selectedTicket && (
          <TicketSheet
            ticket={selectedTicket}
            pairing={pairing}
            onAdmit={() => handleAdmit(selectedTicket)}
            onBypass={() => openBypass(selectedTicket)}
            onClose={() => setSelectedTicketId(null)}
          />
        )
      }
    >
      <TextField
        label="Name or ticket code"
        placeholder="Name or ticket code"
        isLabelHidden
        isClearable
        icon="search-outline"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={SEARCH_MAX_LENGTH}
        value={text}
        onChangeText={changeText}
      />
      <LookupResults
        query={query}
        search={search}
        pairing={pairing}
        onSelect={openSheet}
        onBypassUnknown={() => openBypass(null)}
      />
    </Screen>
  );
}
