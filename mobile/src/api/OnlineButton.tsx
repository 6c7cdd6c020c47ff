import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../components/Button';
import { useIsOnline } from './useIsOnline';

/** A button whose work needs the server. Put a notice beside it that says why it is disabled. */
export function OnlineButton({ disabled, ...rest }: ComponentProps<typeof Button>): ReactElement {
  const isOnline = useIsOnline();
  return <Button {...rest} disabled={disabled || !isOnline} />;
}
