import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Mix } from '@/core/sound/mix';
import type { Loop, RepSetup } from '@/core/timeline/types';

export type TabRoutes = {
  Home: undefined;
  Library: undefined;
  Browse: undefined;
  Lines: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Book: undefined;
  /** A loop given here replaces the one that the piece remembers. */
  Practice: { pieceId: string; loop?: Loop };
  History: { pieceId: string; partId: string; bassDrum: number | null };
  Reel: { pieceId: string; setup: RepSetup; mix: Mix };
  Calibration: undefined;
  Import: { replacePieceId: string } | undefined;
  /** With no piece, a new one. */
  Editor: { pieceId: string } | undefined;
  Share: { pieceId: string };
  Preview: { pieceId: string };
  Line: { lineId: string };
  Leaderboard: undefined;
  About: undefined;
  SignIn: { why: string } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
