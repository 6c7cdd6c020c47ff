import type { ReactElement } from 'react';
import type { TestLogin } from '../../devApi';
import type { PhoneMemory, PhoneSwitch } from '../../device/phoneMemory';
import { usePhoneAccount, useRemembered, type Phone } from '../phones';
import { Section } from './Section';

interface Props {
  phone: Phone;
  title: string;
  logins: TestLogin[];
  onSwitch(handle: string | null): void;
}

const switchLabels: Record<PhoneSwitch, string> = {
  offline: 'Go offline',
  'hold-push': 'Hold pushes',
  'deny-camera': 'Deny camera',
  'deny-photos': 'Deny photos',
  'deny-microphone': 'Deny mic',
  'deny-location': 'Deny location',
};

function Switch({ memory, name }: { memory: PhoneMemory; name: PhoneSwitch }): ReactElement {
  const isOn = useRemembered(() => memory.isOn(name));
  return (
    <button aria-pressed={isOn} onClick={() => memory.turn(name, !isOn)}>
      {switchLabels[name]}
    </button>
  );
}

export function PhoneControls({ phone, title, logins, onSwitch }: Props): ReactElement {
  const { login, name } = usePhoneAccount(phone, logins);
  return (
    <Section title={title} detail={login?.about}>
      <div className="row">
        <select
          aria-label="Test login"
          value={login?.handle ?? ''}
          onChange={({ target }) => onSwitch(target.value)}
        >
          {!login && <option value="">{name}</option>}
          {logins.map(({ handle, displayName }) => (
            <option key={handle} value={handle}>
              {displayName}
            </option>
          ))}
        </select>
        <button onClick={() => onSwitch(null)}>Sign up afresh</button>
        <button
          aria-label="Open a link"
          title="Open a link"
          onClick={() => phone.memory.write('link', prompt('Paste a meanwhile:// link'))}
        >
          Link
        </button>
      </div>
      <div className="row switches">
        {(Object.keys(switchLabels) as PhoneSwitch[]).map((switchName) => (
          <Switch key={switchName} memory={phone.memory} name={switchName} />
        ))}
      </div>
    </Section>
  );
}
