import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';
import { STEPS, useAuthoring } from './useAuthoring';

import { layout } from '../../Theme';
import { styles } from './ActivityEditorScreenStyle';

import { bestRateHz } from '../../Models/ActivityForm';
import { sourcesOf } from '../../Models/Experiment';
import type { Draft } from '../../Services/Activities';
import { selectUnits } from '../../Stores/Settings/Selectors';

import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { SetupFields } from '../../Components/Setup/SetupFields';
import { Tabs } from '../../Components/Tabs';
import { LeaveGuard } from '../Shared/LeaveGuard';
import { PageEditor } from '../Shared/PageEditor/PageEditor';
import { AboutFields } from './AboutFields';
import { FormulaList } from './FormulaList';
import { NeedFields } from './NeedFields';

export function Editor({ activity, isCopy, offers }: Draft): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const { wide } = useLayout();
  const units = useAppSelector(selectUnits);
  const { saving, saveFailure } = useAppSelector(state => state.library);
  const authoring = useAuthoring(activity, offers);
  const { form, step, unsaved, change, turnTo } = authoring;
  const columns = useMemo(() => [...sourcesOf(form), ...form.formulas], [form]);
  const save = { label: t('common.save'), busy: saving !== 'idle', onPress: authoring.save, style: styles.button };

  return (
    <>
      <Tabs tabs={STEPS.map(value => ({ value, label: t(`author.steps.${value}`) }))} value={step} onChange={turnTo} />
      {saveFailure && (
        <View style={styles.notice}>
          <Notice tone="danger" text={phrase(saveFailure)} />
        </View>
      )}
      {step === 'pages' ? (
        <PageEditor editing={authoring.editing} columns={columns} setup={form.setup} guarded={unsaved}>
          <Button {...save} />
        </PageEditor>
      ) : (
        <>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.details, wide && styles.wideDetails]}
          >
            <View style={[layout.stack, wide && layout.fill]}>
              {isCopy && <Notice icon="content-copy" text={t('author.savesCopy')} />}
              <AboutFields {...authoring} />
            </View>
            <View style={[layout.stack, wide && layout.fill]}>
              {form.setup.mode !== 'table' && <NeedFields {...authoring} />}
              <FormulaList {...authoring} />
              <SetupFields
                form={form.setup}
                inputs={form.needs}
                capHz={bestRateHz(form.needs, offers)}
                units={units}
                onChange={edit => change({ setup: { ...form.setup, ...edit } })}
              />
            </View>
          </ScrollView>
          <View style={styles.foot}>
            <Button {...save} kind="secondary" />
            <Button label={t('common.next')} onPress={() => turnTo('pages')} style={styles.button} />
          </View>
        </>
      )}
      <LeaveGuard unsaved={unsaved} />
    </>
  );
}
