import { stickerId, type StickerId } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { spacing } from '../../../theme/tokens';
import { Sticker } from '../stage/Sticker';

const SAMPLE_SIZE = 64;

interface Props {
  onChoose(id: StickerId): void;
  onClose(): void;
}

export function StickerSheet({ onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('momentCreator.tool.stickers')} onClose={onClose}>
      <Row wrap>
        {stickerId.options.map((id) => (
          <Tappable
            key={id}
            aria-label={t(`momentCreator.sticker.${id}`)}
            onPress={() => onChoose(id)}
            style={styles.cell}
          >
            <Sticker id={id} size={SAMPLE_SIZE} />
          </Tappable>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { width: '25%', alignItems: 'center', paddingVertical: spacing.md },
});
