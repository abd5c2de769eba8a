import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Selected } from '../../Helpers/useCaret';
import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';
import { styles } from './FormulaScreenStyle';

import { steady } from '../../Helpers/Steady';
import type { Setup } from '../../Models/Experiment';
import { FUNCTION_NAMES, TIME_SYMBOL, usageOf } from '../../Signal/Formulas/Functions';
import type { FormulaDraft } from './useFormulaDraft';

import { Direction } from '../../Components/Direction';
import { Tappable } from '../../Components/Tappable';
import { Txt } from '../../Components/Txt';

/** Puts `before` and `after` on either side of the caret. */
export type Insert = (before: string, after?: string) => void;

/** A function's brackets go around what is selected. Any other key replaces it. */
export function withKeyTyped({ text, start, end }: Selected, before: string, after = ''): Selected {
  const head = text.slice(0, start);
  const runsTogether = /\p{L}\d*$/u.test(head) && /^\p{L}/u.test(before);
  const upToCaret = head + (runsTogether ? ' ' : '') + before + (after ? text.slice(start, end) : '');
  return { text: upToCaret + after + text.slice(end), start: upToCaret.length, end: upToCaret.length };
}

const SIGNS = ['+', '−', '×', '/', '^', '(', ')', 'π'];

function Key({ face, detail, onPress }: { face: string; detail?: string; onPress: () => void }): ReactElement {
  const { t } = useWords();
  return (
    <Tappable
      aria-label={t('formula.insert', { text: detail ? `${face} ${detail}` : face })}
      onPress={onPress}
      style={styles.key}
    >
      <Txt figures kind={detail ? 'strong' : 'body'} style={styles.keyFace}>
        {face}
      </Txt>
      {!!detail && (
        <Txt kind="small" tone="muted" style={layout.shrink}>
          {detail}
        </Txt>
      )}
    </Tappable>
  );
}

export function ColumnKeys({
  offered,
  setup,
  insert,
}: Pick<FormulaDraft, 'offered'> & { setup: Setup; insert: Insert }): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const symbols = offered.map(({ input, column }) => ({ symbol: input.symbol, name: column.name, unit: input.unit }));
  if (symbols.every(({ symbol }) => symbol !== TIME_SYMBOL))
    symbols.push({ symbol: TIME_SYMBOL, ...names.clock(setup) });
  return (
    <View style={styles.group}>
      <Txt role="heading" aria-level={2} kind="small" tone="muted">
        {t('formula.columns')}
      </Txt>
      <View style={styles.keys}>
        {symbols.map(({ symbol, ...column }) => (
          <Key key={symbol} face={symbol} detail={names.column(column)} onPress={() => insert(symbol)} />
        ))}
      </View>
    </View>
  );
}

export const FunctionKeys = steady(function FunctionKeys({ insert }: { insert: Insert }): ReactElement {
  const { t } = useWords();
  return (
    <View style={styles.group}>
      <Txt role="heading" aria-level={2} kind="small" tone="muted">
        {t('formula.functions')}
      </Txt>
      <Direction mirrored={false} style={styles.keys}>
        {SIGNS.map(sign => (
          <Key key={sign} face={sign} onPress={() => insert(sign)} />
        ))}
        {FUNCTION_NAMES.map(name => (
          <Key key={name} face={usageOf(name)} onPress={() => insert(`${name}(`, ')')} />
        ))}
      </Direction>
    </View>
  );
});
