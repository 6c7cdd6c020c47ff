import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { PhotoButtons } from '../session/PhotoButtons';
import { useAvatarUpload } from '../session/useAvatarUpload';
import { useMe } from '../session/useMe';

/** A new photo is saved as soon as it has uploaded. */
export function PhotoEditor(): ReactElement {
  const { t } = useTranslation();
  const { avatarUrl, displayName } = useMe();
  const upload = useAvatarUpload();
  return (
    <Card gap={avatarUrl ? 'xs' : 'lg'}>
      <Stack align="center">
        <Avatar name={displayName} url={avatarUrl} size="xl" />
        {avatarUrl ? (
          <Button
            compact
            variant="ghost"
            label={t('profile.edit.removePhoto')}
            disabled={upload.progress !== null}
            onPress={upload.remove}
          />
        ) : null}
      </Stack>
      <PhotoButtons upload={upload} />
    </Card>
  );
}
