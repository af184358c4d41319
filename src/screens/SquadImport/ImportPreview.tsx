import { useState, type ReactElement } from 'react';
import { PlayerSheet } from '../../components/squad/PlayerSheet';
import { Chip, ListGroup, ListRow, Notice, SectionLabel } from '../../design-system';
import type { ImportRow } from '../../domain/squad/paste/importRow';
import {
  countReviews,
  getNumberOwners,
  hasSequentialNumbers,
  type RowReview,
} from '../../domain/squad/paste/reviewImport';
import { createPlayerFields } from '../../domain/squad/playerForm';
import type { Player } from '../../domain/squad/schema';
import { PreviewRow } from './PreviewRow';

interface ImportPreviewProps {
  /** One review for each row, in list order. */
  reviews: RowReview[];
  squadPlayers: Player[];
  onChangeRows(rows: ImportRow[]): void;
}

/** The parsed list. Each row can be corrected or left out. */
export function ImportPreview({
  reviews,
  squadPlayers,
  onChangeRows,
}: ImportPreviewProps): ReactElement {
  const [editedRow, setEditedRow] = useState<ImportRow | null>(null);
  const rows = reviews.map(({ row }) => row);
  const invalidCount = countReviews(reviews, 'invalid');
  const includedCount = rows.length - countReviews(reviews, 'excluded');

  function updateRow(updatedRow: ImportRow, changes: Partial<ImportRow>): void {
    onChangeRows(rows.map(row => (row === updatedRow ? { ...row, ...changes } : row)));
  }

  function excludeInvalidRows(): void {
    onChangeRows(
      reviews.map(({ row, status }) =>
        status === 'invalid' ? { ...row, isIncluded: false } : row,
      ),
    );
  }

  return (
    <>
      {invalidCount > 0 && (
        <Notice message="Tap a marked row to fix it.">
          <Chip
            label="Leave out"
            accessibleName="Leave out marked rows"
            onPress={excludeInvalidRows}
          />
        </Notice>
      )}
      {hasSequentialNumbers(rows) && (
        <ListGroup>
          <ListRow
            label="Not shirt numbers?"
            description={`Tap to drop the numbers 1 to ${includedCount} and keep the names.`}
            icon="erase"
            onPress={() => onChangeRows(rows.map(row => ({ ...row, number: '' })))}
          />
        </ListGroup>
      )}
      <SectionLabel>{`Check the list · ${includedCount} ticked`}</SectionLabel>
      <ListGroup>
        {reviews.map((review, index) => (
          <PreviewRow
            key={index}
            review={review}
            onToggle={() => updateRow(review.row, { isIncluded: !review.row.isIncluded })}
            onEdit={() => setEditedRow(review.row)}
          />
        ))}
      </ListGroup>
      {editedRow && (
        <PlayerSheet
          title="Edit player"
          initialFields={editedRow}
          otherPlayers={getNumberOwners(editedRow, rows, squadPlayers)}
          onSave={details => {
            updateRow(editedRow, { ...createPlayerFields(details), isIncluded: true });
            setEditedRow(null);
          }}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  );
}
