import { limits, overlayColor } from '@meanwhile/contract';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { TextField } from '../../../components/TextField';
import { makeStyles } from '../../../theme/makeStyles';
import { overlayColors } from '../../../theme/momentColors';
import { OverlayArt } from '../stage/OverlayArt';
import type { Wording } from './draft';
import { CENTRED } from './moves';

interface Props {
  initial?: Wording;
  /** Closing the sheet in any way keeps what was typed. */
  onDone(wording: Wording): void;
}

export function TextSheet({ initial, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState(initial?.text ?? '');
  const [color, setColor] = useState(initial?.color ?? 'white');
  const [hasBackdrop, setBackdrop] = useState(initial?.hasBackdrop ?? false);
  const wording: Wording = { kind: 'text', text: typed.trim(), color, hasBackdrop };
  const limit = limits.overlayTextLength;
  const isTooLong = wording.text.length > limit;

  function finish(): void {
    if (!isTooLong) onDone(wording);
  }

  return (
    <Sheet
      visible
      title={t('momentCreator.tool.text')}
      onClose={finish}
      footer={
        <Row gap="sm">
          <Chip
            icon={Highlighter}
            label={t('momentCreator.backdrop')}
            selected={hasBackdrop}
            onPress={() => setBackdrop(!hasBackdrop)}
          />
          <Button grow label={t('common.done')} disabled={isTooLong} onPress={finish} />
        </Row>
      }
    >
      <View aria-hidden style={styles.sample}>
        <OverlayArt
          overlay={{ ...CENTRED, ...wording, text: wording.text || t('momentCreator.sample') }}
        />
      </View>
      <TextField
        autoFocus
        hideLabel
        multiline
        minLines={1}
        maxLines={3}
        label={t('momentCreator.words')}
        placeholder={t('momentCreator.wordsPlaceholder')}
        limit={limit}
        error={isTooLong ? t('momentCreator.tooLong', { limit }) : undefined}
        value={typed}
        onChangeText={setTyped}
      />
      <Row role="radiogroup" aria-label={t('momentCreator.colors')} justify="space-between">
        {overlayColor.options.map((id) => (
          <Tappable
            key={id}
            role="radio"
            aria-label={t(`momentCreator.color.${id}`)}
            aria-checked={id === color}
            onPress={() => setColor(id)}
            style={[styles.ring, id === color && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: overlayColors[id].color }]} />
          </Tappable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  sample: {
    height: sizes.cover,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  ring: {
    width: sizes.touch,
    height: sizes.touch,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.accentText },
  swatch: {
    flex: 1,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.muted,
  },
}));
