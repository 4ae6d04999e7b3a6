import type { Dependencies } from '../../../frontend/types/dependencies';
import { type ControlStore, subscribeToControl } from '../../preview/controls';

/** While `hasNetwork` is false, new requests fail and open streams are cut. */
export function createSwitchableFetch(store: ControlStore): Dependencies['fetch'] {
  let network = new AbortController();
  subscribeToControl(store, 'hasNetwork', (hasNetwork) => {
    if (hasNetwork) network = new AbortController();
    else network.abort(new TypeError('Network request failed'));
  });

  return (request, init) =>
    fetch(request, {
      ...init,
      signal: AbortSignal.any([init?.signal ?? request.signal, network.signal]),
    });
}
