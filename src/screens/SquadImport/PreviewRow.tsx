import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ShirtNumber } from '../../components/squad/ShirtNumber';
import {
  CheckMark,
  createThemedStyles,
  Icon,
  spacing,
  Text,
  Touchable,
  useWindowLayout,
} from '../../design-system';
import { SHIRT_NUMBER_RANGE } from '../../domain/shared/schema';
import type { RowReview } from '../../domain/squad/paste/reviewImport';
import { parseOptionalInteger } from '../../domain/text/fields';

interface PreviewRowProps {
  review: RowReview;
  onToggle(): void;
  onEdit(): void;
}

function describeReview(review: RowReview): string | null {
  switch (review.status) {
    case 'added':
      return null;
    case 'renumbered':
      return review.previousNumber === null
        ? 'Already in the squad, gets this number'
        : `Already in the squad, was number ${review.previousNumber}`;
    case 'existing':
      return 'Already in the squad';
    case 'repeated':
      return 'Listed twice, counted once';
    case 'excluded':
      return 'Left out';
    case 'invalid':
      return review.error;
  }
}

export function PreviewRow({ review, onToggle, onEdit }: PreviewRowProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const { row } = review;
  const number = parseOptionalInteger(row.number, SHIRT_NUMBER_RANGE);
  const rowText = `${row.number} ${row.name}`.trim();
  const description = describeReview(review);
  const isInvalid = review.status === 'invalid';

  return (
    <View testID="import-row" style={[styles.row, isInvalid && styles.invalidRow]}>
      <Touchable
        role="checkbox"
        aria-label={`Include ${rowText}`}
        aria-checked={row.isIncluded}
        style={styles.checkbox}
        onPress={onToggle}
      >
        <CheckMark isChecked={row.isIncluded} />
      </Touchable>
      <Touchable
        aria-label={[`Edit ${rowText}`, description].filter(Boolean).join('. ')}
        style={[styles.content, isTablet && styles.tabletContent]}
        onPress={onEdit}
      >
        <ShirtNumber number={number.value} />
        <View style={styles.texts}>
          <Text
            variant="bodyStrong"
            align="left"
            color={row.isIncluded ? 'text' : 'textSubdued'}
            numberOfLines={2}
          >
            {number.error === null ? row.name || 'No name' : rowText}
          </Text>
          {description !== null && (
            <Text variant="caption" color={isInvalid ? 'text' : 'textSubdued'}>
              {description}
            </Text>
          )}
        </View>
        <Icon
          name={isInvalid ? 'warning' : 'edit'}
          color={isInvalid ? 'destructive' : 'textSubdued'}
          size={isInvalid ? 22 : 18}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  invalidRow: { backgroundColor: colors.highlightMuted },
  checkbox: { justifyContent: 'center', paddingHorizontal: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  tabletContent: { paddingVertical: spacing.lg },
  texts: { flex: 1 },
}));
