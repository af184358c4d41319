import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardView } from '../../components/board';
import { HOME_ILLUSTRATION } from '../../components/board/illustrations';
import { pitchColors } from '../../design-system';
import { createProjection } from '../../domain/geometry/projection';

/** A pitch as wide as its parent, cropped at the bottom to the height that is left. */
export function BoardPicture(): ReactElement {
  const [width, setWidth] = useState(0);
  const projection = createProjection({ width, height: Infinity }, 'portrait');
  return (
    <View style={styles.frame} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.board}>
        <BoardView projection={projection} step={HOME_ILLUSTRATION} hasFrame={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 56, overflow: 'hidden', backgroundColor: pitchColors.surround },
  board: { position: 'absolute' },
});
