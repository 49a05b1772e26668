import { Link, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { makeStyles, useLayout } from '@/theme';

/** Below this, the column that takes what is left would be unreadable, so the cells are stacked. */
const MIN_REST_PX = 180;

export interface Column<Item> {
  heading: string;
  /** In pixels. Columns without one share what is left. */
  width?: number;
  cell: (item: Item) => ReactNode;
}

interface TableProps<Item> {
  label: string;
  columns: Column<Item>[];
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Makes the first cell a link that covers its whole row. */
  hrefOf?: (item: Item) => Href;
}

const sizeOf = ({ width }: { width?: number }) => (width ? { width } : { flex: 1 });

interface TableRowProps<Item> {
  item: Item;
  columns: Column<Item>[];
  href?: Href;
  /** The first cell stands over the others, and each of those under its own heading. */
  stacked: boolean;
}

function TableRow<Item>({ item, columns, href, stacked }: TableRowProps<Item>) {
  const styles = useStyles();
  const [isHovered, setHovered] = useState(false);
  return (
    <View
      role="row"
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={[
        styles.row,
        styles.bodyRow,
        stacked && styles.stackedRow,
        isHovered && href !== undefined && styles.hovered,
      ]}
    >
      {columns.map((column, index) => {
        const value = column.cell(item);
        const content = typeof value === 'string' ? <Text variant="small">{value}</Text> : value;
        return (
          <View
            key={column.heading}
            role="cell"
            style={[
              styles.cell,
              stacked
                ? [styles.stackedCell, { flexBasis: (index > 0 && column.width) || '100%' }]
                : sizeOf(column),
              index === 0 && styles.first,
            ]}
          >
            {stacked && index > 0 && <Text variant="label">{column.heading}</Text>}
            {href && index === 0 ? (
              <Link href={href} push style={styles.link}>
                <View style={styles.linked}>{content}</View>
                <View style={styles.cover} />
              </Link>
            ) : (
              content
            )}
          </View>
        );
      })}
    </View>
  );
}

export function Table<Item>({ label, columns, items, keyOf, hrefOf }: TableProps<Item>) {
  const styles = useStyles();
  const window = useLayout();
  const [roomPx, setRoomPx] = useState(window.width);
  const stacked = roomPx < columns.reduce((sum, { width = MIN_REST_PX }) => sum + width, 0);
  return (
    <View
      role="table"
      aria-label={label}
      style={styles.card}
      onLayout={({ nativeEvent }) => setRoomPx(nativeEvent.layout.width)}
    >
      {!stacked && (
        <View role="row" style={styles.row}>
          {columns.map((column) => (
            <View key={column.heading} role="columnheader" style={[styles.cell, sizeOf(column)]}>
              <Text variant="label">{column.heading}</Text>
            </View>
          ))}
        </View>
      )}
      {items.map((item) => (
        <TableRow
          key={keyOf(item)}
          item={item}
          columns={columns}
          href={hrefOf?.(item)}
          stacked={stacked}
        />
      ))}
    </View>
  );
}

/** A cell's value with a quieter line under it. */
export function TwoLines({ main, detail }: { main: string; detail?: string | null | false }) {
  return (
    <>
      <Text variant="smallStrong" numberOfLines={2}>
        {main}
      </Text>
      {detail ? (
        <Text variant="small" tone="neutral" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space, shadow }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadow.card,
  },
  row: { flexDirection: 'row', paddingHorizontal: space.sm },
  bodyRow: { borderTopWidth: 1, borderColor: colors.hairline },
  // The first row's rule is tucked under the card's edge.
  stackedRow: { flexWrap: 'wrap', marginTop: -1, paddingVertical: space.sm },
  stackedCell: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-start',
    paddingVertical: space.sm,
  },
  hovered: { backgroundColor: colors.sunken },
  // Static, so that a link's cover is laid over the row and not over the cell.
  cell: {
    position: 'static',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
  link: { position: 'static', display: 'flex', minHeight: 24, alignItems: 'center' },
  linked: { flex: 1, gap: 2 },
  first: { zIndex: 1 },
  cover: StyleSheet.absoluteFillObject,
}));
