import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { DoubleTapGuard, OverlayHost, useReducedMotion, useTheme } from '../design-system';
import { BoardScreen } from '../screens/Board/BoardScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LineupScreen } from '../screens/Lineup/LineupScreen';
import { MatchDayScreen } from '../screens/MatchDay/MatchDayScreen';
import { MatchDetailScreen } from '../screens/MatchDetail/MatchDetailScreen';
import type { RouteParams } from '../screens/routes';
import { SeasonScreen } from '../screens/Season/SeasonScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SquadScreen } from '../screens/Squad/SquadScreen';
import { SquadImportScreen } from '../screens/SquadImport/SquadImportScreen';
import { TacticDetailScreen } from '../screens/TacticDetail/TacticDetailScreen';

const Stack = createNativeStackNavigator<RouteParams>();

/** A swipe back would cancel a stroke that starts at the left edge. */
const NO_SWIPE_BACK = { gestureEnabled: false };

interface NavigatorLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/** The guard is above the stack, so that it covers both screens of a transition. */
function renderNavigatorLayout({ state, children }: NavigatorLayoutProps): ReactElement {
  return (
    <>
      {children}
      <DoubleTapGuard contentKey={state.routes[state.index]?.key} />
    </>
  );
}

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <OverlayHost>{children}</OverlayHost>;
}

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        layout={renderNavigatorLayout}
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          // iOS 26 swipes back from anywhere, also across a swipeable row or an open sheet.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Board" component={BoardScreen} options={NO_SWIPE_BACK} />
        <Stack.Screen name="TacticDetail" component={TacticDetailScreen} />
        <Stack.Screen name="MatchDay" component={MatchDayScreen} />
        <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
        <Stack.Screen name="Lineup" component={LineupScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Season" component={SeasonScreen} />
        <Stack.Screen name="Squad" component={SquadScreen} />
        <Stack.Screen name="SquadImport" component={SquadImportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
