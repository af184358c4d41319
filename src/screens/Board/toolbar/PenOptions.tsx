import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useWindowLayout } from '../../../design-system';
import { LINE_TYPES } from '../../../domain/board/schema';
import { LineTypeButton } from './LineTypeButton';
import { ColorSwatches, WidthCycleButton, WidthSwatches, type PenProps } from './PenSwatches';

/** The window width that fits 4 colours, 3 widths and the line type in one row. */
const FULL_ROW_WIDTH = 8 * sizes.touchTarget + 2 * spacing.xs;
/** The window width that also fits all line types. */
const INLINE_LINE_TYPES_WIDTH = 700;

interface PenOptionsProps extends PenProps {
  isVertical: boolean;
}

function LineTypeChoices({ pen, onChange, isVertical }: PenOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Line type" style={isVertical ? styles.column : styles.row}>
      {LINE_TYPES.map(lineType => (
        <LineTypeButton
          key={lineType}
          lineType={lineType}
          isSelected={lineType === pen.lineType}
          style={styles.choice}
          onPress={() => onChange({ ...pen, lineType })}
        />
      ))}
    </View>
  );
}

export function DrawOptions({ isVertical, ...penProps }: PenOptionsProps): ReactElement {
  return (
    <>
      <ColorSwatches {...penProps} isGrid={isVertical} />
      <WidthSwatches {...penProps} />
    </>
  );
}

/** On a phone the line types replace the other options while one is chosen, covering nothing. */
export function ArrowOptions(props: PenOptionsProps): ReactElement {
  const { pen, onChange, isVertical } = props;
  const { width } = useWindowLayout();
  const [isChoosingLineType, setIsChoosingLineType] = useState(false);

  if (!isVertical && width >= INLINE_LINE_TYPES_WIDTH) {
    return (
      <View style={styles.row}>
        <DrawOptions {...props} />
        <LineTypeChoices {...props} />
      </View>
    );
  }
  if (isChoosingLineType) {
    return (
      <LineTypeChoices
        {...props}
        onChange={nextPen => {
          onChange(nextPen);
          setIsChoosingLineType(false);
        }}
      />
    );
  }
  const lineTypeButton = (
    <LineTypeButton
      lineType={pen.lineType}
      style={!isVertical && styles.trailingButton}
      onPress={() => setIsChoosingLineType(true)}
    />
  );
  return isVertical || width >= FULL_ROW_WIDTH ? (
    <>
      <DrawOptions {...props} />
      {lineTypeButton}
    </>
  ) : (
    <View style={styles.row}>
      <ColorSwatches pen={pen} onChange={onChange} isGrid={false} />
      <WidthCycleButton pen={pen} onChange={onChange} />
      {lineTypeButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.xs },
  choice: { minWidth: 70 },
  trailingButton: { flexGrow: 1, maxWidth: 52 },
});
