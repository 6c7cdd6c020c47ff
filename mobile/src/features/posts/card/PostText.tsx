import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { fold } from './fold';

interface Props {
  text: string;
  /** Without it, the text shows whole. */
  onOpen?(): void;
}

export function PostText({ text, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  if (!onOpen) return <Text selectable>{text}</Text>;

  const opening = fold(text);
  return (
    <>
      <Tappable role="link" onPress={onOpen} style={styles.target}>
        <Text>{opening && !isUnfolded ? opening : text}</Text>
      </Tappable>
      {opening ? (
        <Tappable
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
          style={[styles.target, styles.toggle]}
        >
          <Text variant="label" tone="accent">
            {t(isUnfolded ? 'posts.showLess' : 'posts.showMore')}
          </Text>
        </Tappable>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gaps around it, so that even one line is tall enough to tap.
  target: { paddingVertical: spacing.md, marginVertical: -spacing.md },
  toggle: { alignSelf: 'flex-start' },
});
