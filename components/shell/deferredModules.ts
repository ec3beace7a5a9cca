/**
 * What Home, the other tabs and a pass do not need for their first render. The web build puts these
 * modules in one chunk, with all that only they import, such as Reanimated and Gesture Handler.
 * A second chunk would not help: Expo adds what two chunks share to the first load.
 */
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { MatchScreen } from '@/components/match/MatchScreen';
export { NextSetLineups } from '@/components/match/NextSetLineups';
export { PassesScreen } from '@/components/pass/PassesScreen';
export { BlankSheetsScreen } from '@/components/report/BlankSheetsScreen';
export { CsvExportScreen } from '@/components/report/CsvExportScreen';
export { MatchReportScreen } from '@/components/report/MatchReportScreen';
export { PassSheetScreen } from '@/components/report/PassSheetScreen';
export { TournamentReportScreen } from '@/components/report/TournamentReportScreen';
export { ResultScreen } from '@/components/result/ResultScreen';
export { DetailsScreen } from '@/components/scoreSheet/DetailsScreen';
export { SignaturesScreen } from '@/components/scoreSheet/SignaturesScreen';
export { SignScreen } from '@/components/scoreSheet/SignScreen';
export { BlankSetup } from '@/components/setup/BlankSetup';
export { DraftSetup } from '@/components/setup/DraftSetup';
export { FixtureSetup } from '@/components/setup/FixtureSetup';
export { TeamEditor } from '@/components/team/TeamEditor';
export { Bracket } from '@/components/tournament/bracket/Bracket';
export { Dashboard } from '@/components/tournament/dashboard/Dashboard';
export { Schedule } from '@/components/tournament/dashboard/Schedule';
export { TournamentEditor } from '@/components/tournament/editor/TournamentEditor';
export { PlannerScreen } from '@/components/tournament/planner/PlannerScreen';
export { Standings } from '@/components/tournament/standings/Standings';
export { EntrantsScreen } from '@/components/tournament/teams/EntrantsScreen';
export { OpenSheet } from '@/components/ui/OpenSheet';
