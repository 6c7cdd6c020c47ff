import type { Overlay } from '@meanwhile/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { change, type DraftProps, type Wording } from './draft';
import { TextSheet } from './TextSheet';

interface Props extends Pick<DraftProps, 'dispatch'> {
  selected: Overlay;
}

export function LayerActions({ selected, dispatch }: Props): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);

  function reword(wording: Wording): void {
    setEditing(false);
    dispatch(wording.text ? change.edited(wording) : change.removed());
  }

  return (
    <>
      {selected.kind === 'text' && (
        <IconButton
          icon={Pencil}
          label={t('momentCreator.editText')}
          onPress={() => setEditing(true)}
        />
      )}
      <IconButton
        icon={Trash}
        variant="danger"
        label={t(`momentCreator.remove.${selected.kind}`)}
        onPress={() => dispatch(change.removed())}
      />
      {selected.kind === 'text' && isEditing && <TextSheet initial={selected} onDone={reword} />}
    </>
  );
}
