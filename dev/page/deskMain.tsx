import { palettes } from '@meanwhile/mobile/src/theme/palettes';
import { createRoot } from 'react-dom/client';
import { Desk } from './Desk';
import { devApi } from './devServer';
import { signInOnFirstVisit } from './phones';

for (const [name, color] of Object.entries(palettes.dark)) {
  document.documentElement.style.setProperty(`--${name}`, String(color));
}

const { items: logins } = await devApi.logins();
await signInOnFirstVisit(logins);

createRoot(document.getElementById('root') as HTMLElement).render(<Desk logins={logins} />);
