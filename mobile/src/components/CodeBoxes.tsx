import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE } from '../theme/tokens';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { readCode } from './readCode';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  ref?: Ref<TextInput>;
  /** Read aloud, not shown. */
  label: string;
  value: string;
  length?: number;
  error?: string;
  autoFocus?: boolean;
  onChangeText(code: string): void;
  onComplete?(code: string): void;
}

/** One unseen input lies over the boxes, so that paste and one-time-code autofill work. */
export function CodeBoxes({
  ref,
  label,
  value,
  length = 6,
  error,
  autoFocus,
  onChangeText,
  onComplete,
}: Props): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(value.length, length - 1);

  function keepDigits(text: string): void {
    const code = readCode(text, value, length);
    if (code === value) return;
    onChangeText(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <FieldFrame error={error}>
      <View>
        <Row aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, place) => (
            <FieldBox
              key={place}
              focused={focused && place === cursor}
              invalid={Boolean(error)}
              style={styles.box}
            >
              <Text variant="heading" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
                {value[place]}
              </Text>
            </FieldBox>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          onChangeText={keepDigits}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing, typography }) => ({
  boxes: { gap: spacing.xs + spacing.xxs },
  box: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  input: {
    ...typography.body,
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    // iOS sends no touches to a view that is fully transparent.
    opacity: 0.02,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
