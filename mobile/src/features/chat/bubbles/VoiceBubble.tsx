import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { VoiceNote } from '../../voice/VoiceNote';
import type { Entry } from '../thread/timeline';
import { useBubbleStyles } from '../thread/useBubbleStyles';
import { Stamp } from './Stamp';

interface Props {
  entry: Entry;
  label: string;
  onOpenMenu(): void;
}

/** The menu's button lies behind the player, since one control cannot hold another. */
export function VoiceBubble({ entry, label, onOpenMenu }: Props): ReactElement {
  const styles = useBubbleStyles();
  const { clientId, isMine, media, waveform } = entry;
  const side = isMine ? 'mine' : 'theirs';
  return (
    <View style={[styles.bubble, styles[side]]}>
      <Tappable
        aria-label={label}
        onPress={onOpenMenu}
        onLongPress={onOpenMenu}
        style={StyleSheet.absoluteFill}
      />
      {media && (
        <VoiceNote
          noteId={`${side}:${clientId}`}
          media={media}
          waveform={waveform}
          isOnAccent={isMine}
        />
      )}
      <Stamp entry={entry} />
    </View>
  );
}
