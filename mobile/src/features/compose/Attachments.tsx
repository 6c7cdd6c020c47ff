import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReason } from '../../api/useReason';
import { useAppSelector } from '../../app/hooks';
import { Notice } from '../../components/Notice';
import { OnDark } from '../../theme/OnDark';
import { spacing } from '../../theme/tokens';
import { AttachmentTile } from './AttachmentTile';
import { selectAttachments } from './state/postDraft';

export function Attachments(): ReactElement | null {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const tiles = useAppSelector(selectAttachments).map((attachment, index) => ({
    attachment,
    name: t(`compose.${attachment.kind}`, { place: index + 1 }),
  }));
  const failed = tiles.find(({ attachment }) => attachment.failure);

  if (!tiles.length) return null;
  return (
    <>
      <OnDark>
        <View style={styles.grid}>
          {tiles.map((tile) => (
            <View key={tile.attachment.key} style={styles.cell}>
              <AttachmentTile {...tile} />
            </View>
          ))}
        </View>
      </OnDark>
      {failed && (
        <Notice
          tone="danger"
          message={t('compose.uploadFailed', {
            name: failed.name,
            reason: reasonFor(failed.attachment.failure),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
});
