import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow, showToast } from '../../design-system';
import type { Tactic } from '../../domain/tactic/schema';
import { duplicateTactic, renameTactic } from '../../domain/tactic/tactic';
import { useServices } from '../../services/ServicesContext';
import { useTacticStore } from '../../state/hooks';
import { useShareTacticFile } from '../shared/backup/useShareTacticFile';
import { TacticNameSheet } from '../shared/tactic/TacticNameSheet';

interface TacticActionsProps {
  tactic: Tactic;
  isExporting: boolean;
  onExport(): void;
  onOpenCopy(tacticId: string): void;
  onDelete(): void;
}

export function TacticActions({
  tactic,
  isExporting,
  onExport,
  onOpenCopy,
  onDelete,
}: TacticActionsProps): ReactElement {
  const { clock, idGenerator } = useServices();
  const saveTactics = useTacticStore(state => state.saveTactics);
  const { shareTacticFile, isSharing } = useShareTacticFile();
  const [isRenaming, setIsRenaming] = useState(false);

  async function saveName(name: string): Promise<void> {
    setIsRenaming(false);
    if (
      name !== tactic.name &&
      (await saveTactics([renameTactic(tactic, name, clock.getNowMs())]))
    ) {
      showToast({ tone: 'success', message: 'Saved' });
    }
  }

  async function saveCopy(): Promise<void> {
    const copy = duplicateTactic(tactic, idGenerator.createId(), clock.getNowMs());
    const pendingSave = saveTactics([copy]);
    onOpenCopy(copy.id);
    if (await pendingSave) {
      showToast({ tone: 'success', message: 'Duplicated. This is the copy.' });
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          label="Export to Photos"
          icon="exportImage"
          isBusy={isExporting}
          onPress={onExport}
        />
        <ListRow
          label="Share as file"
          icon="file"
          isBusy={isSharing}
          onPress={() => shareTacticFile(tactic)}
        />
        <ListRow label="Rename" icon="rename" onPress={() => setIsRenaming(true)} />
        <ListRow label="Duplicate" icon="duplicate" onPress={saveCopy} />
        <ListRow label="Delete" icon="delete" isDestructive onPress={onDelete} />
      </ListGroup>
      {isRenaming && (
        <TacticNameSheet
          title="Rename tactic"
          initialName={tactic.name}
          onSubmit={saveName}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
