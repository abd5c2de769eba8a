import type { Plotted } from '../../Models/FitResult';
import type { Samples } from '../../Signal/Samples';

interface Variable {
  /** Translated. */
  name: string;
  unit: string;
  values: Samples;
}

/** What is being analysed: two variables that pair up row by row, in the units shown. */
export interface Subject {
  plotted: Plotted;
  x: Variable;
  y: Variable;
  runName: string;
  colour: string;
}
