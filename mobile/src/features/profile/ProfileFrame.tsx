import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { makeStyles } from '../../theme/makeStyles';

interface Props {
  cover: ReactNode;
  avatar: ReactNode;
  shortcuts?: ReactNode;
  children: ReactNode;
}

/** The shape that a profile and its skeleton share: an avatar over the edge of a cover. */
export function ProfileFrame({ cover, avatar, shortcuts, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {cover}
      <Stack gap="md" style={styles.body}>
        <Row align="flex-end" justify="space-between">
          <View style={styles.rim}>{avatar}</View>
          <Row gap="sm">{shortcuts}</Row>
        </Row>
        {children}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  card: { padding: 0, overflow: 'hidden' },
  body: { padding: spacing.lg, paddingTop: 0 },
  rim: {
    marginTop: spacing.xs - sizes.avatar.xl / 2,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
