import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useDevice } from '../device/DeviceContext';
import { LaunchScreen } from '../screens/LaunchScreen';
import { createAppCore, type AppCore } from './store';

interface Props {
  serverUrl: string;
  children: ReactNode;
}

export function StoreProvider({ serverUrl, children }: Props): ReactElement {
  const device = useDevice();
  const [launch, setLaunch] = useState<{ store?: AppCore['store']; error?: unknown }>({});

  useEffect(() => {
    const { store, opened, run } = createAppCore(device, serverUrl);
    const stop = run();
    let isWanted = true;
    opened.then(
      () => (isWanted ? setLaunch({ store }) : stop()),
      (error: unknown) => setLaunch({ error }),
    );
    return () => {
      isWanted = false;
      stop();
    };
  }, [device, serverUrl]);

  if (launch.error) throw launch.error;
  return launch.store ? <Provider store={launch.store}>{children}</Provider> : <LaunchScreen />;
}
