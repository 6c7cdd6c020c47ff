import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../../api/failure';
import { useReason } from '../../../api/useReason';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { isNotVideo } from './useClip';

interface Props {
  fault: Failure;
  onChangeClip(): void;
}

export function ClipFault({ fault, onChangeClip }: Props): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const reason = isNotVideo(fault) ? t('momentCreator.unreadable') : reasonFor(fault);
  return (
    <Stack gap="sm">
      <Notice tone="danger" message={t('momentCreator.kept', { reason })} />
      <Button label={t('momentCreator.changeClip')} onPress={onChangeClip} />
    </Stack>
  );
}
