import type { ReactElement } from 'react';
import { IconButton, Notice } from '../../design-system';
import { formatCount } from '../../domain/text/text';
import { useLaunchStore } from '../../state/hooks';

/** Reports the records that loading left out. */
export function StorageNotice(): ReactElement | null {
  const unreadableCount = useLaunchStore(state => state.unreadableCount);
  const newerFormatCount = useLaunchStore(state => state.newerFormatCount);
  const dismissNotice = useLaunchStore(state => state.dismissNotice);

  const sentences: string[] = [];
  if (unreadableCount > 0) {
    const subject = formatCount(unreadableCount, 'saved item was', 'saved items were');
    sentences.push(`${subject} damaged and set aside. Nothing else has changed.`);
  }
  if (newerFormatCount > 0) {
    const subject = formatCount(newerFormatCount, 'item');
    sentences.push(`Update Chalkwhistle to open ${subject} saved by a newer version.`);
  }
  if (sentences.length === 0) {
    return null;
  }
  return (
    <Notice message={sentences.join(' ')}>
      <IconButton icon="close" label="Close" onPress={dismissNotice} />
    </Notice>
  );
}
