import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { toneFills } from '../theme/tones';
import { useIsNarrow } from '../theme/useIsNarrow';
import { useTheme } from '../theme/useTheme';
import { Button, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const looks = {
  info: { tint: 'accent', glyph: Info, role: 'status' },
  warning: { tint: 'warning', glyph: TriangleAlert, role: 'status' },
  danger: { tint: 'danger', glyph: CircleAlert, role: 'alert' },
} as const;

interface Props {
  message: string;
  tone?: keyof typeof looks;
  icon?: Glyph;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, tone = 'info', icon, action, style }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { tint, glyph, role } = looks[tone];
  return (
    <Row
      role={role}
      aria-live="polite"
      gap="md"
      style={[styles.notice, { backgroundColor: colors[toneFills[tint]] }, style]}
    >
      <Icon icon={icon ?? glyph} tone={tint} />
      {/* On a narrow phone, the action goes under a message that needs the whole width. */}
      <Row grow wrap={isNarrow} justify="flex-end">
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && <Button {...action} variant="ghost" compact style={styles.action} />}
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.row },
  message: { flexGrow: 1 },
  action: { marginRight: -spacing.md, marginVertical: -spacing.sm },
}));
