import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';

/** The link that was opened last. It waits here through sign-in, until it is cleared. */
export function useWaitingLink(): { url?: string; clear(): void } {
  const { links } = useDevice();
  const [url, setUrl] = useState<string>();
  useEffect(() => links.subscribe(setUrl), [links]);
  return { url, clear: useCallback(() => setUrl(undefined), []) };
}
