import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';

import type { ErrorReporter, KeepAwake } from '../../types/dependencies';

export function createKeepAwake({ reportError }: ErrorReporter): KeepAwake {
  return {
    activate() {
      // The screen stays on while any tag is active, so overlapping callers need their own tags.
      const tag = uniqueId('gateline-');
      activateKeepAwakeAsync(tag).catch(reportError);
      return () => {
        deactivateKeepAwake(tag).catch(reportError);
      };
    },
  };
}
