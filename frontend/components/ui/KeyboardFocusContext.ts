import { createContext } from 'react';

/**
 * Whether a hardware keyboard can activate controls. A keyboard-style scanner ends each code with
 * Enter, which would otherwise press the focused control.
 */
export const KeyboardFocusContext = createContext(true);
