import type { Media, ModerationCase } from '@meanwhile/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconDisc } from '../../components/IconDisc';
import { SheetRow } from '../../components/SheetRow';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { useToast } from '../../components/useToast';
import { makeStyles } from '../../theme/makeStyles';
import { Photo } from '../media/Photo';
import { MediaViewer } from '../media/viewer/MediaViewer';
import { VoiceNote } from '../voice/VoiceNote';

interface Props {
  item: ModerationCase;
  media: Media;
}

export function ReportedMedia({ item, media }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);
  const { kind, name, placeholder, thumbnailUrl, url } = media;

  if (kind === 'audio' || kind === 'file') {
    return (
      <Stack grow>
        {kind === 'audio' ? (
          <VoiceNote noteId={item.id} media={media} waveform={null} isOnAccent={false} />
        ) : (
          <SheetRow
            icon={FileText}
            title={name ?? t('chat.kinds.file')}
            onPress={() => Linking.openURL(url).catch(() => toast.error(t('chat.fileNotOpened')))}
          />
        )}
      </Stack>
    );
  }

  return (
    <>
      <Tappable
        aria-label={t(`chat.menu.open.${kind}`)}
        onPress={() => setOpen(true)}
        style={styles.tile}
      >
        <Photo url={thumbnailUrl} placeholder={placeholder} />
        {kind === 'video' && <IconDisc icon={Play} />}
      </Tappable>
      {isOpen && (
        <MediaViewer
          media={media}
          title={item.author.displayName}
          subtitle={t('moderation.asReported')}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  tile: {
    width: sizes.avatar.xl,
    height: sizes.avatar.xl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.track,
  },
}));
