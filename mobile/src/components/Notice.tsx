import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { toneFills } from '../theme/tones';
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
  const { tint, glyph, role } = looks[tone];
  return (
    <Row
      role={role}
      aria-live="polite"
      gap="md"
      style={[styles.notice, { backgroundColor: colors[toneFills[tint]] }, style]}
    >
      <Icon icon={icon ?? glyph} tone={tint} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="ghost" compact style={styles.action} />}
    </Row>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  notice: { paddingHorizontal: spacing.lg, borderRadius: radius.row },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { marginHorizontal: -spacing.md },
}));
