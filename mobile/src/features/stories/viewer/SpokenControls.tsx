import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import type { Move } from './useStoryGestures';

const moves = ['previous', 'next', 'nextPerson'] as const;

interface Props {
  hasNextPerson: boolean;
  onMove(move: Move): void;
}

/** The gestures as buttons, for a screen reader or a keyboard. A finger never reaches them. */
export function SpokenControls({ hasNextPerson, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="stretch" style={StyleSheet.absoluteFill}>
      {moves
        .filter((move) => move !== 'nextPerson' || hasNextPerson)
        .map((move) => (
          <Tappable
            key={move}
            aria-label={t(`stories.viewer.${move}`)}
            onPress={() => onMove(move)}
            onAccessibilityTap={() => onMove(move)}
            style={styles.control}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ control: { flex: 1 } });
