import { useState } from 'react';

import type { PairingFailure, PairingInput } from '../types/pairing';
import {
  isCompleteDeviceCode,
  isValidDeviceLabel,
  normalizeDeviceCode,
  parseServerUrl,
  type PairingLink,
} from '../utils/pairingInput';

export interface PairingFormOptions {
  initialServerUrl: string | null;
  initialLabel: string;
  /** The link that opened the screen. A new one fills in the form again. */
  link: PairingLink | null;
  onSubmit(input: PairingInput): Promise<PairingFailure | null>;
  /** Called at each keystroke, which is not a touch that a parent could observe. */
  onEdit?(): void;
}

interface FormState {
  code: string;
  label: string;
  serverAddress: string;
  isEditingServer: boolean;
  /** Server and code came from a link or a QR code, so the user has not chosen the server. */
  isFromLink: boolean;
  hasExcludedDigit: boolean;
  isServerInvalid: boolean;
  failure: PairingFailure | null;
}

export interface PairingFormController extends FormState {
  serverUrl: string | null;
  isComplete: boolean;
  isSubmitting: boolean;
  changeCode(text: string): void;
  changeLabel(label: string): void;
  changeServerAddress(serverAddress: string): void;
  editServer(): void;
  applyLink(link: PairingLink): void;
  submitForm(): Promise<void>;
}

const NO_ERRORS = { hasExcludedDigit: false, isServerInvalid: false, failure: null };

export function usePairingForm(options: PairingFormOptions): PairingFormController {
  const { initialServerUrl, initialLabel, link, onSubmit, onEdit } = options;
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [appliedLink, setAppliedLink] = useState<PairingLink | null>(null);
  const [state, setState] = useState<FormState>({
    ...NO_ERRORS,
    code: '',
    label: initialLabel,
    serverAddress: initialServerUrl ?? '',
    isEditingServer: initialServerUrl === null,
    isFromLink: false,
  });
  const { code, label, serverAddress } = state;
  const serverUrl = parseServerUrl(serverAddress);
  const isComplete = isCompleteDeviceCode(code) && isValidDeviceLabel(label);

  function updateForm(changes: Partial<FormState>): void {
    setState((previous) => ({ ...previous, ...NO_ERRORS, ...changes }));
  }

  function editForm(changes: Partial<FormState>): void {
    onEdit?.();
    updateForm(changes);
  }

  function applyLink(newLink: PairingLink): void {
    updateForm({
      code: newLink.code,
      serverAddress: newLink.serverUrl,
      isEditingServer: false,
      isFromLink: true,
    });
  }

  async function submitForm(): Promise<void> {
    if (!isComplete || isSubmitting) return;
    updateForm({ isServerInvalid: serverUrl === null });
    if (serverUrl === null) return;
    setIsSubmitting(true);
    updateForm({ failure: await onSubmit({ serverUrl, code, label }) });
    setIsSubmitting(false);
  }

  if (link && link !== appliedLink) {
    setAppliedLink(link);
    applyLink(link);
  }

  return {
    ...state,
    serverUrl,
    isComplete,
    isSubmitting,
    changeCode: (text) =>
      editForm({ code: normalizeDeviceCode(text), hasExcludedDigit: /[01]/.test(text) }),
    changeLabel: (text) => editForm({ label: text }),
    changeServerAddress: (text) => editForm({ serverAddress: text }),
    editServer: () => updateForm({ isEditingServer: true, isFromLink: false }),
    applyLink,
    submitForm,
  };
}
