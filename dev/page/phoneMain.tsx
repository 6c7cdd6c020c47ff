// First, because the socket library keeps whichever WebSocket it finds as it loads.
import '../device/airplaneMode';
import { App } from '@meanwhile/mobile/src/app/App';
import { createRoot } from 'react-dom/client';
import { browserDevice } from '../device/browserDevice';
import { serverUrl } from './serverUrl';
import './showLanguage';

// A phone has its fonts before the first frame, and lists measure their rows in that frame.
await Promise.all([...document.fonts].map((font) => font.load()));

createRoot(document.getElementById('root') as HTMLElement).render(
  <App device={browserDevice} serverUrl={serverUrl} />,
);
