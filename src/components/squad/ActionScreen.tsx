import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FormScrollView, Screen, sizes, spacing, useWindowLayout } from '../../design-system';

interface ActionScreenProps {
  header: ReactNode;
  /** Buttons that stay visible while children scroll. */
  actions: ReactNode;
  /** Shown before children, or above actions if those are beside the content. */
  intro?: ReactNode;
  isScrollEnabled?: boolean;
  children: ReactNode;
}

/** Returns true if ActionScreen puts its actions beside the content: on a phone in landscape. */
export function useHasSideActions(): boolean {
  const { isLandscape, isTablet } = useWindowLayout();
  return isLandscape && !isTablet;
}

/** A scrolling screen with its actions beneath it, or beside it if the height is scarce. */
export function ActionScreen({
  header,
  actions,
  intro,
  isScrollEnabled = true,
  children,
}: ActionScreenProps): ReactElement {
  const hasSideActions = useHasSideActions();
  return (
    <Screen
      header={header}
      maxWidth={hasSideActions ? '100%' : sizes.contentWidth}
      contentStyle={[styles.screen, hasSideActions && styles.sideBySideScreen]}
    >
      <FormScrollView
        scrollEnabled={isScrollEnabled}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {!hasSideActions && intro}
        {children}
      </FormScrollView>
      {actions ? (
        <View style={[styles.actions, hasSideActions && styles.sideActions]}>
          {hasSideActions && intro ? (
            <ScrollView style={styles.scrollView}>{intro}</ScrollView>
          ) : null}
          {actions}
        </View>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { padding: 0, gap: 0 },
  sideBySideScreen: { flexDirection: 'row' },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  actions: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  sideActions: { width: 276, justifyContent: 'flex-end', paddingTop: spacing.lg, paddingLeft: 0 },
});
