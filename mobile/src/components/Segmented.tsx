import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { sizes } from '../theme/tokens';
import { useIsNarrow } from '../theme/useIsNarrow';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Text
                variant={isNarrow ? 'tag' : 'label'}
                tone={selected ? 'default' : 'muted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, padding: spacing.xs },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card - spacing.xs,
  },
  selected: { backgroundColor: colors.accentFill },
}));
