import type { ReactElement } from 'react';
import type { TestLogin } from '../devApi';
import { usePhoneAccount, useRemembered, type Phone } from './phones';

interface Props {
  phone: Phone;
  logins: TestLogin[];
  isOn: boolean;
}

export function PhoneFrame({ phone, logins, isOn }: Props): ReactElement {
  const { login, name } = usePhoneAccount(phone, logins);
  const isOffline = useRemembered(() => phone.memory.isOn('offline'));
  return (
    <figure className="phone">
      <figcaption>
        {login?.avatarUrl && <img src={login.avatarUrl} alt="" />}
        <strong>{name}</strong>
        {phone.title}
        {isOffline && <span className="warning">Offline</span>}
      </figcaption>
      <div className="screen">
        {isOn && <iframe title={phone.title} src={`/phone.html?phone=${phone.id}`} />}
      </div>
    </figure>
  );
}
