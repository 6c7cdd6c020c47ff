import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { useBottomInset } from '../../../components/useTabBarInset';
import { TALL_SHAPE } from '../../camera/TallFrame';
import { EntryList } from './EntryList';
import type { ListQuery } from './useEntries';

const columns = [0, 1, 2];

interface Props {
  query: ListQuery;
  ids: string[];
  renderTile(id: string): ReactElement;
  header: ReactElement;
  empty: ReactElement;
}

/** A list of posts as upright tiles, three to a row. */
export function EntryGrid({ ids, renderTile, empty, ...list }: Props): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  // A row's id is those of its tiles, so that it is drawn again when one of them comes or goes.
  const rows = Array.from({ length: Math.ceil(ids.length / columns.length) }, (_, row) => ({
    id: ids.slice(row * columns.length, (row + 1) * columns.length).join(),
  }));

  return (
    <EntryList
      {...list}
      entries={rows}
      bottomInset={bottomInset}
      empty={rows.length ? undefined : empty}
      renderEntry={(row) => (
        <Row gap="md">
          {columns.map((column) => {
            const id = row.id.split(',')[column];
            return (
              <View key={column} style={styles.cell}>
                {id ? renderTile(id) : null}
              </View>
            );
          })}
        </Row>
      )}
      skeleton={
        <Row role="progressbar" aria-label={t('common.loading')} gap="md" gutter>
          {columns.map((column) => (
            <Skeleton key={column} radius="row" style={styles.cell} />
          ))}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, height: 'auto', aspectRatio: TALL_SHAPE } });
