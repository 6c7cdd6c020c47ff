import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SelfBadge } from '../../../components/SelfBadge';
import { Text } from '../../../components/Text';
import type { Entry } from '../thread/timeline';
import { useBubbleStyles } from '../thread/useBubbleStyles';
import { inkOf } from './inkOf';
import { Stamp } from './Stamp';

interface Props {
  entry: Entry;
  translation?: string;
}

/** A text message, or the caption of an attachment. */
export function Words({ entry, translation }: Props): ReactElement {
  const styles = useBubbleStyles();
  return (
    <>
      {entry.byAgent && (
        <View style={styles.badge}>
          <SelfBadge />
        </View>
      )}
      <Text tone={inkOf(entry).main}>{translation ?? entry.body}</Text>
      <Stamp entry={entry} isTranslated={translation !== undefined} />
    </>
  );
}
