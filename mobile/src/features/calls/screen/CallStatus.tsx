import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReason } from '../../../api/useReason';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n/dates';
import { makeStyles } from '../../../theme/makeStyles';
import type { CallView } from '../state/callView';
import { CallTimer } from './CallTimer';

interface Props {
  view: CallView;
  /** For a corner of the picture. */
  isCompact?: boolean;
}

function useDetail({ phase, failure, connectedAt, endedAt }: CallView): string | undefined {
  const { t } = useTranslation();
  const reasonFor = useReason();
  if (phase === 'busy' || phase === 'unanswered') return t('calls.willSee');
  if (phase === 'failed')
    return typeof failure === 'object'
      ? reasonFor(failure)
      : t(`calls.${failure ?? 'noConnection'}`);
  if (!connectedAt || !endedAt) return undefined;
  return t('calls.lasted', { duration: formatDuration(endedAt - connectedAt) });
}

export function CallStatus({ view, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const detail = useDetail(view);
  const { person, phase, mode, theirs, connectedAt = 0 } = view;
  const align = isCompact ? undefined : 'center';

  return (
    <Stack gap={isCompact ? 'xxs' : 'sm'} align={align} style={!isCompact && styles.roomy}>
      <Text role="heading" variant={isCompact ? 'strong' : 'title'} align={align} numberOfLines={2}>
        {person.displayName}
      </Text>
      {phase === 'connected' ? (
        <>
          <CallTimer since={connectedAt} />
          <Row wrap gap="sm" justify={align} aria-live="polite">
            {theirs.isMuted && <Tag icon={MicOff} label={t('calls.theyAreMuted')} />}
            {mode === 'video' && !theirs.isCameraOn && (
              <Tag icon={VideoOff} label={t('calls.theirCameraIsOff')} />
            )}
          </Row>
        </>
      ) : (
        <Text
          aria-live="polite"
          variant="strong"
          tone={phase === 'failed' ? 'danger' : 'accent'}
          align={align}
        >
          {t(`calls.phase.${phase}`)}
        </Text>
      )}
      {detail && (
        <Text variant="small" tone="muted" align={align}>
          {detail}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  // Keeps the picture above still as lines come and go.
  roomy: {
    minHeight: sizes.call.status,
    maxWidth: '100%',
    marginTop: -spacing.xl,
    paddingHorizontal: spacing.xl,
  },
}));
