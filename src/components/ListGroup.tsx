import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

type RowProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card, so that a virtualized list can draw a card row by row. */
export function ListGroupRow({ isFirst, isLast, children }: RowProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. A long list uses `GroupedList`. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListGroupRow isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
