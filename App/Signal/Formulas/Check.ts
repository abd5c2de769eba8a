import type { Formula } from '../../Models/Experiment';
import { Fault, type Phrase, phraseOf } from '../../Models/Fault';
import type { Column } from '../../Models/Run';
import { type Conversion, conversionBetween } from '../Units';
import { type Input, inputsOf, parseFormula, type Term } from './Parse';

export interface FormulaFault {
  formulaId: string;
  phrase: Phrase;
}

export interface FormulaPlan {
  /** The sound formulas, each after those that it reads. */
  steps: { formula: Formula; term: Term }[];
  faults: FormulaFault[];
}

type Source = Pick<Column, 'id' | 'unit'>;

/** A column that had no unit when a formula was written is read as it is, whatever unit it has been given since. */
export function conversionForInput(source: Source, unit: string): Conversion | null {
  return conversionBetween(source.unit, unit || source.unit);
}

/** Sorts formulas into those that can be worked out from these columns and those that cannot. */
export function planFormulas(formulas: readonly Formula[], columns: readonly Source[]): FormulaPlan {
  const steps: FormulaPlan['steps'] = [];
  const faults = new Map<string, Phrase>();
  const finished = new Set<Formula>();
  const path: Formula[] = [];

  function checkInput({ symbol, columnId, unit }: Input): void {
    const formula = formulas.find(other => other.id === columnId);
    const source = formula ?? columns.find(column => column.id === columnId);
    if (!source) throw new Fault('formulaFault.missingColumn', { name: symbol });
    if (formula) visit(formula);
    if (formula && faults.has(formula.id)) throw new Fault('formulaFault.faultyColumn', { name: formula.name });
    if (!conversionForInput(source, unit)) throw new Fault('formulaFault.changedUnit', { name: symbol, unit });
  }

  function visit(formula: Formula): void {
    if (finished.has(formula)) return;
    if (path.includes(formula)) {
      const circle = [...path.slice(path.indexOf(formula)), formula];
      const values = { names: circle.map(member => member.name).join(' → ') };
      for (const member of circle) faults.set(member.id, { key: 'formulaFault.circular', values });
      return;
    }
    path.push(formula);
    try {
      const term = parseFormula(formula);
      inputsOf(term).forEach(checkInput);
      steps.push({ formula, term });
    } catch (error) {
      if (!faults.has(formula.id)) faults.set(formula.id, phraseOf(error));
    }
    path.pop();
    finished.add(formula);
  }

  formulas.forEach(visit);
  return { steps, faults: [...faults].map(([formulaId, phrase]) => ({ formulaId, phrase })) };
}

/** What is wrong with an experiment's or an activity's formulas, given its other columns. Empty when all are sound. */
export function checkFormulas(formulas: readonly Formula[], columns: readonly Source[]): FormulaFault[] {
  return planFormulas(formulas, columns).faults;
}
