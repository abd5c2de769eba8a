import { accountPersistence, accountSlice } from './Account/Slice';
import { analysisSlice } from './Analysis/Slice';
import { cloudPersistence, cloudSlice } from './Cloud/Slice';
import { experimentsSlice } from './Experiments/Slice';
import { exportSlice } from './Export/Slice';
import { importSlice } from './Import/Slice';
import { journalSlice } from './Journal/Slice';
import { journalExportSlice } from './JournalExport/Slice';
import { librarySlice } from './Library/Slice';
import { pickerSlice } from './Picker/Slice';
import { recordingSlice } from './Recording/Slice';
import { sensorsPersistence, sensorsSlice } from './Sensors/Slice';
import { sessionSlice } from './Session/Slice';
import { settingsPersistence, settingsSlice } from './Settings/Slice';
import { uiSlice } from './Ui/Slice';
import { workspaceSlice } from './Workspace/Slice';

export const REDUCERS = {
  account: accountSlice.reducer,
  analysis: analysisSlice.reducer,
  cloud: cloudSlice.reducer,
  experiments: experimentsSlice.reducer,
  export: exportSlice.reducer,
  import: importSlice.reducer,
  journal: journalSlice.reducer,
  journalExport: journalExportSlice.reducer,
  library: librarySlice.reducer,
  picker: pickerSlice.reducer,
  recording: recordingSlice.reducer,
  sensors: sensorsSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  ui: uiSlice.reducer,
  workspace: workspaceSlice.reducer,
};

/** The topics that outlive a launch. */
export const PERSISTENCE = {
  account: accountPersistence,
  cloud: cloudPersistence,
  sensors: sensorsPersistence,
  settings: settingsPersistence,
};

export type RootState = { [Topic in keyof typeof REDUCERS]: ReturnType<(typeof REDUCERS)[Topic]> };
