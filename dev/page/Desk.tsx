import { useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import type { TestLogin } from '../devApi';
import { useDevServer } from './devServer';
import { Drawer } from './panel/Drawer';
import { Panel } from './panel/Panel';
import { PhoneControls } from './panel/PhoneControls';
import { PhoneFrame } from './PhoneFrame';
import { phones, resetPhone, type Phone } from './phones';
import { useIsNarrow } from './useIsNarrow';

const widthFor = { panel: 740, twoPhones: 1080 };

export function Desk({ logins }: { logins: TestLogin[] }): ReactElement {
  const server = useDevServer();
  const isAppAlone = useIsNarrow(widthFor.panel);
  const hasOnePhone = useIsNarrow(widthFor.twoPhones);
  const [switchedOff, setSwitchedOff] = useState<Phone[]>([]);
  const shown = hasOnePhone ? phones.slice(0, 1) : phones;

  async function switchAccount(phone: Phone, handle: string | null): Promise<void> {
    flushSync(() => setSwitchedOff((others) => [...others, phone]));
    try {
      await resetPhone(phone, handle);
    } finally {
      setSwitchedOff((all) => all.filter((other) => other !== phone));
    }
  }

  const panel = (
    <Panel server={server} hasOnePhone={hasOnePhone}>
      {shown.map((phone) => (
        <PhoneControls
          key={phone.id}
          phone={phone}
          title={hasOnePhone ? 'This phone' : phone.title}
          logins={logins}
          onSwitch={(handle) => server.follow(switchAccount(phone, handle))}
        />
      ))}
    </Panel>
  );

  return (
    <main className={isAppAlone ? 'app-alone' : 'desk'}>
      {shown.map((phone) => (
        <PhoneFrame
          key={phone.id}
          phone={phone}
          logins={logins}
          isOn={!switchedOff.includes(phone)}
        />
      ))}
      {isAppAlone ? <Drawer latestCode={server.codes[0]?.code}>{panel}</Drawer> : panel}
    </main>
  );
}
