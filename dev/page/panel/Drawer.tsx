import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

interface Props {
  latestCode?: string;
  children: ReactNode;
}

/** The handle has a strip of its own above the app, so it covers nothing. */
export function Drawer({ latestCode, children }: Props): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);

  useEffect(() => {
    function openForSettings({ data }: MessageEvent): void {
      if (data === 'open-settings') dialog.current?.showModal();
    }
    addEventListener('message', openForSettings);
    return () => removeEventListener('message', openForSettings);
  }, []);

  return (
    <>
      <button className="handle" aria-haspopup="dialog" onClick={() => dialog.current?.showModal()}>
        <span>Dev panel{latestCode && ` · latest code ${latestCode}`}</span>
      </button>
      <dialog ref={dialog} className="drawer" aria-label="Dev panel" closedby="any">
        {children}
        <form method="dialog">
          <button className="primary">Back to the app</button>
        </form>
      </dialog>
    </>
  );
}
