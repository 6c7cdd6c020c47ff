import type { Person } from '@meanwhile/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { SelfBadge } from '../../../components/SelfBadge';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/useToast';
import { useDevice } from '../../../device/DeviceContext';
import { ReportRow } from '../../reports/ReportRow';
import { formatCoordinates } from '../location/formatCoordinates';
import { placeOf } from '../location/placeOf';
import { cancelMessage } from '../state/chatThunks';
import { summarize } from '../summarize';
import { translate, translations } from '../translation/translations';
import { useDeleteMessage } from '../useDeleteMessage';
import type { PlacedEntry } from './timeline';
import type { MessageActions } from './useMessageActions';

interface Props {
  conversationId: string;
  peer: Person;
  entry: PlacedEntry;
  actions: MessageActions;
}

export function MessageSheet({ conversationId, peer, entry, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { clipboard } = useDevice();
  const { remove, isPending, failure } = useDeleteMessage(conversationId);
  const { id, clientId, body, byAgent, isMine, kind } = entry;
  const translation = useAppSelector((state) => translations.selectors.shownText(state, id));
  const place = placeOf(entry);
  const text = place ? formatCoordinates(place, t) : (translation ?? body);

  const closeAnd = (act: () => void) => (): void => {
    actions.close();
    act();
  };

  function copy(): void {
    clipboard.copy(text).then(
      () => toast.show(t('chat.menu.copied')),
      () => toast.error(t('chat.menu.copyFailed')),
    );
  }

  const wasSent = kind !== 'call' && kind !== 'gift';
  return (
    <Sheet visible title={t('chat.menu.title')} onClose={actions.close}>
      <Card compact gap="xs" tone={byAgent ? 'self' : 'plain'}>
        {byAgent && <SelfBadge />}
        <Text variant="small" numberOfLines={3}>
          {summarize({ ...entry, body: text }, t)}
        </Text>
      </Card>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      {id && kind !== 'text' && kind !== 'voice' && wasSent ? (
        <SheetRow
          icon={ArrowUpRight}
          title={t(`chat.menu.open.${kind}`)}
          onPress={closeAnd(() => actions.open(entry))}
        />
      ) : null}
      {text ? <SheetRow icon={Copy} title={t('chat.menu.copy')} onPress={closeAnd(copy)} /> : null}
      {id && body ? (
        <SheetRow
          icon={Languages}
          title={t(translation ? 'chat.translation.shown' : 'chat.menu.translate')}
          onPress={closeAnd(() =>
            translation ? dispatch(translations.actions.toggled(id)) : dispatch(translate(id)),
          )}
        />
      ) : null}
      {isMine && (
        <SheetRow
          icon={Trash}
          tone="danger"
          title={t('chat.menu.delete')}
          subtitle={t(id ? 'chat.menu.deleteHint' : 'chat.menu.deleteUnsentHint')}
          disabled={isPending}
          onPress={() => (id ? remove(id) : dispatch(cancelMessage(clientId)))}
        />
      )}
      {id && !isMine && wasSent ? (
        <ReportRow
          subject={{ kind: 'message', id, conversationId, author: peer }}
          onChosen={actions.close}
        />
      ) : null}
    </Sheet>
  );
}
