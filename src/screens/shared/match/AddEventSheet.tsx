import type { ReactElement } from 'react';
import { CARD_LABELS, CardMark } from '../../../components/match/CardMark';
import { Icon, ListGroup, ListRow, Sheet } from '../../../design-system';
import { CARD_TYPES, type CardEvent } from '../../../domain/match/schema';

interface AddEventSheetProps {
  onSelectCard(type: CardEvent['type']): void;
  onSelectShootOut(): void;
  onClose(): void;
}

/** Offers everything besides goals that a timeline can hold. */
export function AddEventSheet({
  onSelectCard,
  onSelectShootOut,
  onClose,
}: AddEventSheetProps): ReactElement {
  return (
    <Sheet title="Add to timeline" onClose={onClose}>
      <ListGroup>
        {CARD_TYPES.map(type => (
          <ListRow
            key={type}
            label={CARD_LABELS[type]}
            trailing={<CardMark type={type} />}
            onPress={() => onSelectCard(type)}
          />
        ))}
        <ListRow
          label="Penalty shoot-out"
          trailing={<Icon name="ball" />}
          onPress={onSelectShootOut}
        />
      </ListGroup>
    </Sheet>
  );
}
