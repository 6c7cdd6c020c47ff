import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import type { GlyphProps } from '../../components/Icon';

export function FilledStar(props: GlyphProps): ReactElement {
  return <Star {...props} fill={props.color} />;
}
