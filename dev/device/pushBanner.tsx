import type { PushMessage } from '@meanwhile/contract';
import { createRoot } from 'react-dom/client';
import { bannerShownForMs } from './standInPush';

// A root of its own, because a phone's system draws its banners over the app.
const tray = createRoot(document.body.appendChild(document.createElement('div')));
let leaving: ReturnType<typeof setTimeout> | undefined;

function dismiss(): void {
  tray.render(null);
}

export function raiseBanner({ title, body }: PushMessage, onTap: () => void): void {
  clearTimeout(leaving);
  leaving = setTimeout(dismiss, bannerShownForMs);
  tray.render(
    <aside key={title + body} className="push" aria-label="Push" onClick={dismiss}>
      <button className="push-open" onClick={onTap}>
        <img src="/mark.svg" alt="" />
        <strong dir="auto">{title}</strong>
        <span dir="auto">{body}</span>
      </button>
      <button className="push-dismiss" aria-label="Dismiss the push">
        ×
      </button>
    </aside>,
  );
}
