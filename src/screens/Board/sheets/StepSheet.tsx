import type { ReactElement } from 'react';
import { ListGroup, ListRow, Sheet } from '../../../design-system';
import { deleteStep, duplicateStep } from '../../../domain/board/editSteps';
import { countSteps } from '../../../domain/board/steps';
import type { Editor } from '../hooks/useBoardEditor';

interface StepSheetProps {
  editor: Editor;
  onEdit(...edit: Parameters<Editor['editBoard']>): void;
  onClose(): void;
}

export function StepSheet({
  editor: { board, stepIndex },
  onEdit,
  onClose,
}: StepSheetProps): ReactElement {
  const stepCount = countSteps(board);
  return (
    <Sheet title={`Step ${stepIndex + 1} of ${stepCount}`} onClose={onClose}>
      <ListGroup>
        <ListRow
          label="Duplicate step"
          icon="duplicate"
          onPress={() => onEdit(duplicateStep, stepIndex + 1)}
        />
        <ListRow
          label="Delete step"
          icon="delete"
          isDestructive
          isDisabled={stepCount === 1}
          onPress={() => onEdit(deleteStep)}
        />
      </ListGroup>
    </Sheet>
  );
}
