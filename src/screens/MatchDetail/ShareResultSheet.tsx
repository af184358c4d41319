import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCaptureImage } from '../../components/capture/CaptureProvider';
import {
  Button,
  createThemedStyles,
  ListGroup,
  ListRow,
  radii,
  Sheet,
  sizes,
  spacing,
  ThemeProvider,
  useWindowLayout,
} from '../../design-system';
import { createResultCard, createScorelessCard } from '../../domain/history/resultCard';
import type { Match } from '../../domain/match/schema';
import { createFileName } from '../../domain/text/fileName';
import { useServices } from '../../services/ServicesContext';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { RESULT_CARD_SIZE, ResultCard } from './ResultCard';

/** The height of the sheet's title, button and margins, and of its option row. */
const SHEET_CHROME_HEIGHT = 190;
const OPTION_HEIGHT = 110;
const PREVIEW_SIZE_RANGE = { min: 160, max: 440 };
const FAILURE_MESSAGES = { share: 'Couldn’t share the card. Try again.' };

interface ShareResultSheetProps {
  match: Match;
  onClose(): void;
}

/** Previews the result card of match and hands its PNG to the system's share sheet. */
export function ShareResultSheet({ match, onClose }: ShareResultSheetProps): ReactElement {
  const styles = useStyles();
  const { clock, shareSheet } = useServices();
  const captureImage = useCaptureImage();
  const { width, height, isLandscape, isShort } = useWindowLayout();
  const [isScoreHidden, setIsScoreHidden] = useState(false);
  const { busyAction, runAction } = useExclusiveAction(FAILURE_MESSAGES);

  const content = isScoreHidden
    ? createScorelessCard(match)
    : createResultCard(match, clock.getNowMs());
  const isSideBySide = isLandscape && isShort;
  const freeHeight = height - SHEET_CHROME_HEIGHT - (isSideBySide ? 0 : OPTION_HEIGHT);
  const freeSize = Math.min(
    width - 2 * (spacing.lg + 2 * sizes.border),
    freeHeight,
    PREVIEW_SIZE_RANGE.max,
  );
  const previewSize = Math.max(PREVIEW_SIZE_RANGE.min, freeSize);

  async function shareCard(): Promise<void> {
    const fileName = createFileName(content.title, 'png');
    await captureImage({
      fileName,
      width: RESULT_CARD_SIZE,
      height: RESULT_CARD_SIZE,
      renderContent: scale => <ResultCard content={content} scale={scale} />,
    });
    await shareSheet.shareFiles({
      fileNames: [fileName],
      mimeType: 'image/png',
      title: content.title,
    });
    onClose();
  }

  return (
    <Sheet
      title="Share result"
      onClose={onClose}
      footer={
        <Button
          label="Share card"
          icon="share"
          isBusy={busyAction !== null}
          style={styles.fill}
          testID="result-card-share"
          onPress={() => runAction('share', shareCard)}
        />
      }
    >
      <View style={[styles.content, isSideBySide && styles.sideBySideContent]}>
        <View
          accessible
          role="img"
          aria-label={isScoreHidden ? 'Card without the score' : 'Card with the score'}
          style={styles.preview}
          testID="result-card-preview"
        >
          <ThemeProvider isDark={false}>
            <ResultCard content={content} scale={previewSize / RESULT_CARD_SIZE} />
          </ThemeProvider>
        </View>
        <ListGroup style={isSideBySide && styles.fill}>
          <ListRow
            label="Leave the score off"
            description="Also hides scorers, half-time and penalties."
            icon="hide"
            isChecked={isScoreHidden}
            isDisabled={busyAction !== null}
            onPress={() => setIsScoreHidden(!isScoreHidden)}
          />
        </ListGroup>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.md },
  sideBySideContent: { flexDirection: 'row', alignItems: 'center' },
  preview: {
    alignSelf: 'center',
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
}));
