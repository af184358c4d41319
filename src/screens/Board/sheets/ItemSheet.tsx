import type { ReactElement } from 'react';
import { ListGroup, ListRow, Sheet, Text } from '../../../design-system';
import { ITEM_LABELS } from '../../../domain/board/describePiece';
import type { BoardItem } from '../../../domain/board/schema';

interface ItemSheetProps {
  item: BoardItem;
  onDuplicate(): void;
  onDelete(): void;
  onClose(): void;
}

export function ItemSheet({ item, onDuplicate, onDelete, onClose }: ItemSheetProps): ReactElement {
  return (
    <Sheet title={ITEM_LABELS[item.kind]} onClose={onClose}>
      {item.kind === 'zone' && (
        <Text color="textSubdued">To resize the zone, drag the square on its corner.</Text>
      )}
      <ListGroup>
        <ListRow label="Duplicate" icon="duplicate" onPress={onDuplicate} />
        <ListRow label="Delete" icon="delete" isDestructive onPress={onDelete} />
      </ListGroup>
    </Sheet>
  );
}
