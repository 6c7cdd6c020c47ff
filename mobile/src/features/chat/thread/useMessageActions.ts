import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../../../components/useToast';
import { useDevice } from '../../../device/DeviceContext';
import { placeOf } from '../location/placeOf';
import type { PlacedEntry } from './timeline';

export interface MessageActions {
  /** Shows what is attached: in the viewer, the maps app or the browser. */
  open(entry: PlacedEntry): void;
  openMenu(entry: PlacedEntry): void;
  close(): void;
}

/** It names a row rather than holding the message, so it closes if the message is deleted. */
export interface Overlay {
  kind: 'menu' | 'viewer';
  rowKey: string;
}

/** The actions keep their identity, so that opening something redraws no row. */
export function useMessageActions(): { overlay?: Overlay; actions: MessageActions } {
  const { t } = useTranslation();
  const { maps } = useDevice();
  const toast = useToast();
  const [overlay, setOverlay] = useState<Overlay>();

  const actions = useMemo((): MessageActions => {
    const openMenu = ({ rowKey }: PlacedEntry): void => setOverlay({ kind: 'menu', rowKey });

    function open(entry: PlacedEntry): void {
      const { id, kind, media, rowKey } = entry;
      const place = placeOf(entry);
      if (place) {
        maps
          .open(place, t('chat.location.pin'))
          .catch(() => toast.error(t('chat.location.noMaps')));
      } else if (!id || !media) {
        openMenu(entry);
      } else if (kind === 'file') {
        Linking.openURL(media.url).catch(() => toast.error(t('chat.fileNotOpened')));
      } else {
        setOverlay({ kind: 'viewer', rowKey });
      }
    }

    return { open, openMenu, close: () => setOverlay(undefined) };
  }, [maps, t, toast]);

  return { overlay, actions };
}
