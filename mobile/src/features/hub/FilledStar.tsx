import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import type { GlyphProps } from '../../components/Icon';
import { useTheme } from '../../theme/useTheme';

export function FilledStar(props: GlyphProps): ReactElement {
  const { colors } = useTheme();
  return <Star {...props} fill={colors.star} />;
}
