import type { ModerationCase } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SelfBadge } from '../../components/SelfBadge';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { ReportedMedia } from './ReportedMedia';

export function ReportedContent({ item }: { item: ModerationCase }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { byAgent, media, text, title } = item.snapshot;
  return (
    <Card compact gap="sm" tone={byAgent ? 'self' : 'plain'} style={!byAgent && styles.inset}>
      {byAgent && <SelfBadge />}
      {title ? <Text variant="strong">{title}</Text> : null}
      {text ? <Text selectable>{text}</Text> : null}
      {media.length > 0 && (
        <Row wrap gap="sm">
          {media.map((one, index) => (
            <ReportedMedia key={index} item={item} media={one} />
          ))}
        </Row>
      )}
      <Text variant="caption" tone="muted">
        {t('moderation.asReported')}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({ inset: { backgroundColor: colors.background } }));
