import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useCaret } from '../../Helpers/useCaret';
import { useLayout } from '../../Helpers/useLayout';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { type ScreenProps, useRoutes } from '../Root/ScreenProps';
import { useFormulaDraft } from './useFormulaDraft';

import { layout, lettering } from '../../Theme';
import { styles } from './FormulaScreenStyle';

import { MAX_COLUMNS, MAX_EXPRESSION_LENGTH, MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../../contracts/limits';
import type { Experiment, Formula } from '../../Models/Experiment';
import { selectRuns, selectShownRuns } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { Button } from '../../Components/Button';
import type { MenuItem } from '../../Components/PopupMenu';
import { StateMessage } from '../../Components/StateMessage';
import { TextField } from '../../Components/TextField';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { LeaveGuard } from '../Shared/LeaveGuard';
import { Screen } from '../Shared/Screen';
import { WaitingScreen } from '../Shared/WaitingScreen';
import { DeleteDialog } from './DeleteDialog';
import { ColumnKeys, FunctionKeys, type Insert, withKeyTyped } from './Keypad';
import { Preview } from './Preview';

interface Props {
  experiment: Experiment;
  saved: Formula | undefined;
  onDone: () => void;
}

function FormulaForm({ experiment, saved, onDone }: Props): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const { wide } = useLayout();
  const dispatch = useAppDispatch();
  const previewRun = useAppSelector(selectShownRuns).at(-1);
  const [isDeleting, setDeleting] = useState(false);
  const { formulas } = experiment;

  function save(made: Formula): void {
    dispatch(
      workspaceActions.edited({
        formulas: saved ? formulas.map(old => (old === saved ? made : old)) : [...formulas, made],
      }),
    );
    onDone();
  }

  const { formula, fault, ...draft } = useFormulaDraft(experiment, useAppSelector(selectRuns), saved, save);
  const [expressionField, rewrite] = useCaret(draft.expression, text => draft.type('expression', text));
  const insert: Insert = (before, after) => rewrite(selected => withKeyTyped(selected, before, after));
  // A formula is unfinished for most of the time that it is typed, so its fault is only a hint until Save is pressed.
  const advice = fault && formula.expression ? phrase(fault) : t('formula.hint');
  const menu: MenuItem[] = saved
    ? [{ label: t('common.delete'), icon: 'delete-outline', danger: true, onSelect: () => setDeleting(true) }]
    : [];
  const half = wide ? styles.half : layout.stack;

  return (
    <Screen body="wide" menu={menu} footer={<Button label={t('common.save')} lengthy onPress={draft.submit} />}>
      <View style={wide ? styles.halves : layout.stack}>
        <View style={half}>
          <TextField
            {...expressionField}
            autoFocus={!saved}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            label={t('formula.expression')}
            maxLength={MAX_EXPRESSION_LENGTH}
            value={draft.expression}
            hint={advice}
            error={fault && draft.isSubmitted ? phrase(fault) : undefined}
            onSubmitEditing={draft.submit}
            style={lettering.figures}
          />
          <ColumnKeys offered={draft.offered} setup={experiment.setup} insert={insert} />
          <View style={styles.naming}>
            <View style={styles.name}>
              <TextField
                label={t('common.name')}
                maxLength={MAX_NAME_LENGTH}
                selectTextOnFocus
                value={formula.name}
                onChangeText={text => draft.type('name', text)}
                onSubmitEditing={draft.submit}
              />
            </View>
            <View style={styles.unit}>
              <TextField
                label={t('common.unit')}
                maxLength={MAX_UNIT_LENGTH}
                selectTextOnFocus
                autoCapitalize="none"
                autoCorrect={false}
                value={formula.unit}
                onChangeText={text => draft.type('unit', text)}
                onSubmitEditing={draft.submit}
              />
            </View>
          </View>
          {previewRun && !fault && <Preview run={previewRun} formula={formula} />}
        </View>
        <View style={half}>
          <FunctionKeys insert={insert} />
        </View>
      </View>
      <LeaveGuard unsaved={draft.isChanged} />
      {saved && isDeleting && (
        <DeleteDialog formula={saved} formulas={formulas} onDeleted={onDone} onCancel={() => setDeleting(false)} />
      )}
    </Screen>
  );
}

export default function FormulaScreen({ route: { params } }: ScreenProps<'Formula'>): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  // The form, with its guard against leaving, is gone before the screen is left.
  const [isDone, setDone] = useState(false);
  useEffect(() => {
    if (isDone) routes.goBack();
  }, [routes, isDone]);

  function content(experiment: Experiment): ReactElement {
    const saved = experiment.formulas.find(({ id }) => id === params.formulaId);
    if (saved || (!params.formulaId && experiment.formulas.length < MAX_COLUMNS)) {
      return <FormulaForm experiment={experiment} saved={saved} onDone={() => setDone(true)} />;
    }
    const text = params.formulaId ? t('formula.gone') : t('formula.tooMany', { max: MAX_COLUMNS });
    return (
      <Screen>
        <StateMessage
          icon="function-variant"
          text={text}
          action={{ label: t('common.back'), onPress: routes.goBack }}
        />
      </Screen>
    );
  }

  return isDone ? <WaitingScreen /> : <ExperimentGate experimentId={params.experimentId}>{content}</ExperimentGate>;
}
