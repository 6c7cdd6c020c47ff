import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useAppDispatch } from '../../app/hooks';
import { useDevice } from '../../device/DeviceContext';
import { CallOverlay } from './screen/CallOverlay';
import { followServer } from './state/followServer';
import { createSwitchboard } from './state/switchboard';
import { SwitchboardContext } from './useSwitchboard';

/** Lets the screens inside it place calls, and shows any call over them. */
export function CallProvider({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { calling } = useDevice();
  const [switchboard] = useState(() =>
    dispatch((_dispatch, _getState, { http, realtime }) =>
      createSwitchboard({ http, realtime, calling }),
    ),
  );

  useEffect(() => {
    const stopFollowing = dispatch(followServer(switchboard));
    return () => {
      stopFollowing();
      switchboard.dismiss();
    };
  }, [dispatch, switchboard]);

  return (
    <SwitchboardContext value={switchboard}>
      {children}
      <CallOverlay />
    </SwitchboardContext>
  );
}
