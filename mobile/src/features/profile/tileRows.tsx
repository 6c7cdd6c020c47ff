import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { TALL_SHAPE } from '../media/TallFrame';
import type { Rows } from '../posts/list/EntryList';
import type { Entry } from '../posts/state/readPosts';

const columns = [0, 1, 2];

/** Posts as upright tiles, three to a row. */
export function tileRows(posts: Entry[], Tile: ComponentType<{ postId: string }>): Rows {
  const ids = posts.map(({ id }) => id);
  return {
    // A row's id is those of its tiles, so that it is drawn again when one of them comes or goes.
    entries: Array.from({ length: Math.ceil(ids.length / columns.length) }, (_, row) => ({
      id: columns.map((column) => ids[row * columns.length + column]).join(),
    })),
    renderEntry: (row) => (
      <Row gap="md">
        {row.id.split(',').map((id, column) => (
          <View key={column} style={styles.cell}>
            {id ? <Tile postId={id} /> : null}
          </View>
        ))}
      </Row>
    ),
    skeleton: <TileSkeleton />,
  };
}

function TileSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="progressbar" aria-label={t('common.loading')} gap="md" gutter>
      {columns.map((column) => (
        <Skeleton key={column} radius="row" style={styles.cell} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, height: 'auto', aspectRatio: TALL_SHAPE } });
