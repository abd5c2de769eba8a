import type { ScreenSources } from './ScreenSource';

/** Every screen but Home, each loaded when it is first opened. */
export const SCREENS: ScreenSources = {
  AccountAccess: { load: () => import('../AccountAccessScreen/AccountAccessScreen') },
  ActivityEditor: { load: () => import('../ActivityEditorScreen/ActivityEditorScreen') },
  Analysis: { load: () => import('../AnalysisScreen/AnalysisScreen'), draws: true },
  Annotate: { load: () => import('../AnnotateScreen/AnnotateScreen'), draws: true },
  Calibration: { load: () => import('../CalibrationScreen/CalibrationScreen') },
  CloudFiles: { load: () => import('../CloudFilesScreen/CloudFilesScreen') },
  DataExport: { load: () => import('../DataExportScreen/DataExportScreen') },
  DisplaySetup: { load: () => import('../DisplaySetupScreen/DisplaySetupScreen') },
  Formula: { load: () => import('../FormulaScreen/FormulaScreen') },
  Help: { load: () => import('../HelpScreen/HelpScreen') },
  Import: { load: () => import('../ImportScreen/ImportScreen') },
  JoinSession: { load: () => import('../JoinSessionScreen/JoinSessionScreen') },
  JournalExport: { load: () => import('../JournalExportScreen/JournalExportScreen') },
  Journal: { load: () => import('../JournalScreen/JournalScreen') },
  Library: { load: () => import('../LibraryScreen/LibraryScreen') },
  Licences: { load: () => import('../LicencesScreen/LicencesScreen') },
  LiveCollection: { load: () => import('../LiveCollectionScreen/LiveCollectionScreen'), draws: true },
  PageBuilder: { load: () => import('../PageBuilderScreen/PageBuilderScreen') },
  Player: { load: () => import('../PlayerScreen/PlayerScreen'), draws: true },
  Presentation: { load: () => import('../PresentationScreen/PresentationScreen'), draws: true },
  SensorConnect: { load: () => import('../SensorConnectScreen/SensorConnectScreen') },
  Settings: { load: () => import('../SettingsScreen/SettingsScreen') },
  ShareSession: { load: () => import('../ShareSessionScreen/ShareSessionScreen') },
  SignIn: { load: () => import('../SignInScreen/SignInScreen') },
};
