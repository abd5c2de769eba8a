import type { SetupForm } from '../../Models/SetupForm';

export interface SetupPart {
  form: SetupForm;
  onChange: (change: Partial<SetupForm>) => void;
  errorOf: (field: keyof SetupForm) => string | undefined;
}
