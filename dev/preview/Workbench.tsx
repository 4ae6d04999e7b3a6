import { type ReactElement, useRef, useState } from 'react';

import { ControlPanel } from './ControlPanel';
import type { ControlStore } from './controls';
import './workbench.css';

const DESKTOP_MEDIA_QUERY = '(min-width: 860px) and (pointer: fine)';

/** On a phone or tablet, inside the frame, and with `?frame=off`, the app fills the window. */
export function shouldShowWorkbench(): boolean {
  const isFrameOff = new URLSearchParams(location.search).get('frame') === 'off';
  return window === window.top && !isFrameOff && matchMedia(DESKTOP_MEDIA_QUERY).matches;
}

/** Shows the app in a phone's frame, with the dev panel beside it. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [store, setStore] = useState<ControlStore>();

  function restartApp(): void {
    // The store belongs to the frame's document, and ends with it.
    setStore(undefined);
    frameRef.current?.contentWindow?.location.replace('/');
  }

  return (
    <main className="workbench">
      <iframe
        ref={frameRef}
        className="phone-frame"
        title="Phone"
        src="/"
        allow="autoplay; camera"
        onLoad={({ currentTarget }) => setStore(currentTarget.contentWindow?.previewControls)}
      />
      <aside className="control-panel" aria-label="Dev panel">
        {store && <ControlPanel store={store} onRestart={restartApp} />}
      </aside>
    </main>
  );
}
