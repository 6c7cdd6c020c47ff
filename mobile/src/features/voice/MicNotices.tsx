import { limits } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { PermissionHelp } from '../permissions/PermissionHelp';
import type { Mic } from './useMicButton';

/** Why the microphone is off, when that was not the person's own doing. */
export function MicNotices({ mic: { gate, meter } }: { mic: Mic }): ReactElement {
  const { t } = useTranslation();
  if (!meter?.halt) return <PermissionHelp gate={gate} />;
  return <Notice message={t(`voice.${meter.halt}`, { minutes: limits.voiceNoteSec / 60 })} />;
}
