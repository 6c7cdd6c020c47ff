import type { ReactElement } from 'react';
import type { Tone } from '../theme/tones';
import { useIsNarrow } from '../theme/useIsNarrow';
import type { Glyph } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface RowSummaryProps {
  icon?: Glyph;
  title: string;
  subtitle?: string;
  /** Tints the disc. `danger` colours the title too. */
  tone?: Tone;
}

/** An icon disc, a title and a subtitle: the start of most rows. */
export function RowSummary({ icon, title, subtitle, tone }: RowSummaryProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row gap={isNarrow ? 'sm' : 'md'} grow>
      {icon && <IconDisc icon={icon} tone={tone} size={isNarrow ? 'sm' : 'md'} />}
      <Stack grow>
        <Text variant={isNarrow ? 'label' : 'strong'} tone={tone === 'danger' ? tone : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={isNarrow ? 'caption' : 'small'} tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
