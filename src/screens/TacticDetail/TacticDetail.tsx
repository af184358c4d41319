import { useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { PlaybackControls, usePlayback } from '../../components/board';
import {
  Button,
  Header,
  IconButton,
  Screen,
  sizes,
  spacing,
  Text,
  useTheme,
} from '../../design-system';
import { formatRelativeDate } from '../../domain/history/dates';
import { listBoardFacts } from '../../domain/tactic/listBoardFacts';
import type { Tactic } from '../../domain/tactic/schema';
import { useServices } from '../../services/ServicesContext';
import { useTacticImages } from '../shared/tactic/useTacticImages';
import { TacticActions } from './TacticActions';
import { TacticPreview } from './TacticPreview';
import { usePreviewLayout } from './usePreviewLayout';

interface TacticDetailProps {
  tactic: Tactic;
  onBack(): void;
  onEdit(): void;
  onOpenCopy(tacticId: string): void;
  onDelete(): void;
}

function TacticTitle({ tactic }: { tactic: Tactic }): ReactElement {
  const { clock } = useServices();
  const changedDate = formatRelativeDate(tactic.updatedAt, clock.getNowMs()).replace(
    /^(Today|Yesterday)/,
    dayName => dayName.toLowerCase(),
  );
  return (
    <View>
      <Text variant="name" role="heading">
        {tactic.name}
      </Text>
      <Text variant="caption" color="textSubdued">
        {[...listBoardFacts(tactic), `changed ${changedDate}`].join(' · ')}
      </Text>
    </View>
  );
}

function ShareButton({ isBusy, onPress }: { isBusy: boolean; onPress(): void }): ReactElement {
  const { colors } = useTheme();
  return isBusy ? (
    <ActivityIndicator
      accessible
      accessibilityLabel="Preparing picture"
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon="share" label="Share" onPress={onPress} />
  );
}

/** In landscape the preview is beside a scrolling column; in portrait everything scrolls. */
export function TacticDetail({
  tactic,
  onBack,
  onEdit,
  onOpenCopy,
  onDelete,
}: TacticDetailProps): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const playback = usePlayback(tactic, stepIndex, setStepIndex);
  const images = useTacticImages();
  const { projection, hasColumns } = usePreviewLayout(tactic, playback.canPlay);

  function editTactic(): void {
    playback.selectStep(0);
    onEdit();
  }

  const header = (
    <Header title="Tactic" onBack={onBack}>
      <ShareButton
        isBusy={images.busyAction === 'share'}
        onPress={() => images.shareImages(tactic)}
      />
    </Header>
  );
  const preview = <TacticPreview tactic={tactic} projection={projection} playback={playback} />;
  const controls = playback.canPlay && <PlaybackControls playback={playback} />;
  const actions = (
    <View style={styles.actions}>
      <Button label="Edit on board" icon="edit" onPress={editTactic} />
      <TacticActions
        tactic={tactic}
        isExporting={images.busyAction === 'export'}
        onExport={() => images.exportToPhotos(tactic)}
        onOpenCopy={onOpenCopy}
        onDelete={onDelete}
      />
    </View>
  );

  return hasColumns ? (
    <Screen header={header} maxWidth="100%" contentStyle={styles.columns}>
      {preview}
      <ScrollView style={styles.sideColumn} contentContainerStyle={styles.sideContent}>
        <TacticTitle tactic={tactic} />
        {controls}
        {actions}
      </ScrollView>
    </Screen>
  ) : (
    <Screen header={header} maxWidth={sizes.wideContentWidth} isScrollable>
      <TacticTitle tactic={tactic} />
      {preview}
      {controls}
      <View style={styles.bottomAnchor}>{actions}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
  actions: { gap: spacing.md },
  bottomAnchor: { marginTop: 'auto' },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 0,
    paddingRight: 0,
  },
  sideColumn: { flex: 1, maxWidth: 460, alignSelf: 'stretch' },
  sideContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
});
