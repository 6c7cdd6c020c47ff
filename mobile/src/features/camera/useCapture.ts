import { limits } from '@meanwhile/contract';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { CameraHandle, CameraMode } from '../../device/camera';
import { useDevice } from '../../device/DeviceContext';
import type { PickedMedia } from '../../device/files';
import { formatFileSize } from '../../i18n/fileSize';
import { useWording } from '../../i18n/useWording';
import { useIsInView } from '../../navigation/useIsInView';
import { usePermission, type PermissionGate } from '../permissions/usePermission';

const TICK_MS = 100;
/** A recorder starts and stops a little late, so a recording keeps this far inside its limits. */
const MARGIN_MS = 500;
const kindOf = { photo: 'image', video: 'video' } as const;

export interface CaptureRules {
  modes: readonly CameraMode[];
  /** These bound a recording. A clip from the library is left for the server to measure. */
  minSeconds: number;
  maxSeconds: number;
  onCaptured(picked: PickedMedia): void;
}

interface Capturing {
  photos: PermissionGate;
  isBusy: boolean;
  /** Set while recording. */
  elapsedMs?: number;
  canStop: boolean;
  problem?: string;
  takePhoto(): Promise<void>;
  record(): Promise<void>;
  stop(): void;
  pick(): Promise<void>;
}

export function useCapture(
  camera: RefObject<CameraHandle | null>,
  { modes, minSeconds, maxSeconds, onCaptured }: CaptureRules,
): Capturing {
  const { mediaPicker } = useDevice();
  const photos = usePermission('photos');
  const isInView = useIsInView();
  const recording = useRef<AbortController>(undefined);
  const [isBusy, setBusy] = useState(false);
  const [elapsedMs, setElapsedMs] = useState<number>();
  const [problem, setProblem] = useWording();

  useEffect(() => () => recording.current?.abort(), [isInView]);

  async function shoot(take: (handle: CameraHandle) => Promise<void>): Promise<void> {
    if (!camera.current) return;
    setProblem(undefined);
    setBusy(true);
    await take(camera.current).catch(() => setProblem((t) => t('camera.failed')));
    setBusy(false);
  }

  async function record(handle: CameraHandle): Promise<void> {
    const stop = (recording.current = new AbortController());
    const startedAt = Date.now();
    let durationMs = 0;
    setElapsedMs(0);
    const ticker = setInterval(() => {
      if (stop.signal.aborted) return;
      durationMs = Date.now() - startedAt;
      setElapsedMs(durationMs);
      if (durationMs >= maxSeconds * 1000 - MARGIN_MS) stop.abort();
    }, TICK_MS);
    const clip = await handle.record(stop.signal).finally(() => {
      clearInterval(ticker);
      setElapsedMs(undefined);
    });
    if (durationMs < minSeconds * 1000)
      setProblem((t) => t('camera.interrupted', { min: minSeconds }));
    else onCaptured({ ...clip, durationMs });
  }

  async function pick(): Promise<void> {
    setProblem(undefined);
    if (!(await photos.ask())) return;
    const kinds = modes.map((mode) => kindOf[mode]);
    const [picked] = await mediaPicker.pickMedia({ limit: 1, kinds });
    if (!picked) return;
    if ((picked.bytes ?? 0) <= limits.uploadBytes) onCaptured(picked);
    else setProblem((t) => t('camera.tooLarge', { size: formatFileSize(limits.uploadBytes, t) }));
  }

  return {
    photos,
    isBusy,
    elapsedMs,
    canStop: (elapsedMs ?? 0) >= minSeconds * 1000 + MARGIN_MS,
    problem,
    takePhoto: () => shoot((handle) => handle.takePhoto().then(onCaptured)),
    record: () => shoot(record),
    stop: () => recording.current?.abort(),
    pick: () => pick().catch(() => setProblem((t) => t('compose.pickFailed'))),
  };
}
