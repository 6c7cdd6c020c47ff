import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Coordinates } from '../../../device/location';
import { formatCoordinates } from '../location/formatCoordinates';
import { PinPicture } from '../location/PinPicture';
import type { Entry } from '../thread/timeline';
import { useBubbleStyles } from '../thread/useBubbleStyles';
import { inkOf } from './inkOf';
import { Stamp } from './Stamp';

export function Pin({ entry, place }: { entry: Entry; place: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const styles = useBubbleStyles();
  const ink = inkOf(entry);
  return (
    <>
      <PinPicture />
      <View style={styles.inset}>
        <Text variant="label" tone={ink.main}>
          {formatCoordinates(place, t)}
        </Text>
        <Row wrap gap="xxs">
          <Text variant="caption" tone={ink.quiet}>
            {t('chat.location.open')}
          </Text>
          <Icon icon={ArrowUpRight} size="xs" tone={ink.quiet} />
          <Stamp entry={entry} />
        </Row>
      </View>
    </>
  );
}
