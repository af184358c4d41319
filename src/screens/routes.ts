import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Home: undefined;
  /** Without tacticId the board is new. */
  Board: { tacticId: string } | undefined;
  TacticDetail: { tacticId: string };
  /** Shows the unfinished match, or a new match if there is none. */
  MatchDay: undefined;
  MatchDetail: { matchId: string };
  /** The line-up of the match that MatchDay shows. */
  Lineup: undefined;
  History: undefined;
  Season: undefined;
  Squad: undefined;
  SquadImport: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    /** Types the result of useNavigation. */
    interface RootParamList extends RouteParams {}
  }
}
