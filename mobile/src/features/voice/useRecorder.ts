import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../app/hooks';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { usePermission, type PermissionGate } from '../permissions/usePermission';
import { pausePlayback } from './playback';
import { startTake, type Meter, type Recorded, type Take } from './take';
import { useInterruptions } from './useInterruptions';

const SHORTEST_MS = 500;

export interface Recorder {
  gate: PermissionGate;
  /** Null unless there is a recording in hand. */
  meter: Meter | null;
  start(): Promise<void>;
  /** Resolves with null if there is nothing worth keeping, and tells the person why. */
  finish(): Promise<Recorded | null>;
  discard(): void;
}

export function useRecorder(): Recorder {
  const { t } = useTranslation();
  const { soundRecorder } = useDevice();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const watchInterruptions = useInterruptions();
  const gate = usePermission('microphone');
  const [meter, setMeter] = useState<Meter | null>(null);
  // It has no take while the system is still asking for the permission.
  const attempt = useRef<{ take?: Take } | null>(null);

  const release = useCallback((): Take | undefined => {
    const take = attempt.current?.take;
    attempt.current = null;
    setMeter(null);
    return take;
  }, []);
  const discard = useCallback(() => void release()?.discard(), [release]);

  useEffect(() => discard, [discard]);
  useEffect(() => watchInterruptions(() => attempt.current?.take?.halt()), [watchInterruptions]);

  function fail(): void {
    release();
    toast.error(t('voice.notRecorded'));
  }

  async function start(): Promise<void> {
    if (attempt.current) return;
    const mine: { take?: Take } = {};
    attempt.current = mine;
    const isAllowed = await gate.ask();
    if (attempt.current !== mine) return;
    if (!isAllowed) return discard();
    dispatch(pausePlayback());
    mine.take = startTake(soundRecorder, { onMeter: setMeter, onFailure: fail });
  }

  async function finish(): Promise<Recorded | null> {
    const take = release();
    if (!take) return null;
    if ((meter?.elapsedMs ?? 0) < SHORTEST_MS) {
      toast.error(t('voice.tooShort'));
      await take.discard();
      return null;
    }
    const recorded = await take.finish();
    if (!recorded) toast.error(t('voice.notRecorded'));
    return recorded;
  }

  return { gate, meter, start, finish, discard };
}
