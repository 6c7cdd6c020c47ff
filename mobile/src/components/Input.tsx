import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { sizes, typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

const PADDING = (sizes.touch - typography.body.lineHeight) / 2;
const ZERO_WIDTH_SPACE = '\u200B';

const heightOf = (lines: number): number => lines * typography.body.lineHeight + 2 * PADDING;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** A multiline input grows from `minLines` to `maxLines`, then scrolls. */
  minLines?: number;
  maxLines?: number;
}

/** A themed input with no box. It fills the row that holds it. */
export function Input({ minLines = 1, maxLines = 8, style, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const input = (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accentBorder}
      keyboardAppearance={scheme}
      {...rest}
      style={[styles.text, styles.input, rest.multiline ? styles.multiline : styles.oneLine, style]}
    />
  );
  if (!rest.multiline) return input;

  // An unseen copy of the text sets the height, so the input grows and shrinks with no measuring.
  return (
    <View style={styles.frame}>
      <Text
        aria-hidden
        style={[
          styles.text,
          styles.copy,
          { minHeight: heightOf(minLines), maxHeight: heightOf(maxLines) },
          style,
        ]}
      >
        {rest.value || rest.placeholder}
        {ZERO_WIDTH_SPACE}
      </Text>
      {input}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1 },
  text: { ...typography.body, paddingHorizontal: 0, paddingTop: PADDING, paddingBottom: PADDING },
  copy: { opacity: 0, overflow: 'hidden' },
  input: { color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  // With a line height, iOS sets a single line of input too low.
  oneLine: { lineHeight: undefined, flex: 1, minWidth: 0, alignSelf: 'stretch' },
  multiline: { position: 'absolute', width: '100%', height: '100%', verticalAlign: 'top' },
}));
