import type { ReactElement } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { toneFills, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Tag({ label, tone = 'muted', icon }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // The outer row keeps the pill as narrow as its words, in a column as well as in a row.
  return (
    <Row style={styles.bounds}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: colors[toneFills[tone]] }]}>
        {icon && <Icon icon={icon} size="xs" tone={tone} />}
        <Text variant="tag" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  bounds: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
}));
