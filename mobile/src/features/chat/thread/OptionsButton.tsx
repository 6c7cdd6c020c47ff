import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../theme/makeStyles';

/** The last button of a chat's header, tucked in to leave room for the name. */
export function OptionsButton(button: { label: string; onPress(): void }): ReactElement {
  const styles = useStyles();
  return <IconButton {...button} icon={EllipsisVertical} variant="ghost" style={styles.options} />;
}

const useStyles = makeStyles(({ spacing }) => ({
  options: { marginLeft: -spacing.sm, marginRight: -spacing.md },
}));
