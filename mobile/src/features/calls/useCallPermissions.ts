import type { Call } from '@meanwhile/contract';
import { usePermission, type PermissionGate } from '../permissions/usePermission';

interface CallPermissions {
  /** The gate to explain: the microphone's while it is denied, since every call needs it. */
  gate: PermissionGate;
  isDenied(mode: Call['mode']): boolean;
  ask(mode: Call['mode']): Promise<boolean>;
}

export function useCallPermissions(): CallPermissions {
  const microphone = usePermission('microphone');
  const camera = usePermission('camera');
  return {
    gate: microphone.isDenied ? microphone : camera,
    isDenied: (mode) => microphone.isDenied || (mode === 'video' && camera.isDenied),
    ask: async (mode) => (await microphone.ask()) && (mode === 'voice' || camera.ask()),
  };
}
