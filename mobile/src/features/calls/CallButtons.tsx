import { call, type Call, type Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import { IconButton } from '../../components/IconButton';
import { useIsFollowing } from '../people/useIsFollowing';
import { PermissionSheet } from '../permissions/PermissionSheet';
import { modeIcons } from './modeIcons';
import { useCallPermissions } from './useCallPermissions';
import { useSwitchboard } from './useSwitchboard';

/** Draws nothing unless the viewer follows the person. */
export function CallButtons({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const switchboard = useSwitchboard();
  const permissions = useCallPermissions();
  const isFollowing = useIsFollowing(person.id);
  if (!isFollowing) return null;

  async function place(mode: Call['mode']): Promise<void> {
    if (await permissions.ask(mode)) switchboard.place(person, mode);
  }

  return (
    <>
      {call.shape.mode.options.map((mode) => (
        <IconButton
          key={mode}
          icon={modeIcons[mode]}
          label={t(`calls.mode.${mode}`)}
          disabled={!isOnline || permissions.isDenied(mode)}
          onPress={() => place(mode)}
        />
      ))}
      <PermissionSheet gate={permissions.gate} />
    </>
  );
}
