import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useSnapshot } from '../Shared/useSnapshot';
import { useAnalysis } from './useAnalysis';
import { useVoice } from './useVoice';

import { layout } from '../../Theme';
import { styles } from './AnalysisScreenStyle';

import { findingsOf } from './Findings';
import { captionOf, rangeReport } from './Reports';
import type { Subject } from './Subject';

import type { DisplayHandle } from '../../Components/Displays/Canvas/Scene';
import type { Trace } from '../../Components/Displays/Graph/GraphModel';
import { Graphs } from './Graphs';
import { RangeFields } from './RangeFields';
import { Results } from './Results';
import { ToolBar } from './ToolBar';

interface Props {
  subject: Subject;
  marks: Trace['marks'];
}

/** The graph, with its tools and panels beside it or, on an upright phone, below. */
export function Workbench({ subject, marks }: Props): ReactElement {
  const voice = useVoice();
  const { wide, board, width, height } = useLayout();
  const takeSnapshot = useSnapshot();
  const analysis = useAnalysis(subject);
  const findings = findingsOf(voice, analysis);
  const mainGraph = useRef<DisplayHandle>(null);
  const secondGraph = useRef<DisplayHandle>(null);
  const panels = useRef<ScrollView>(null);

  // A tool's panel opens at the top, where it must be seen.
  const tools = `${analysis.fit.type} ${analysis.cursor.cursors.length} ${analysis.secondGraph === 'spectrum'}`;
  useEffect(() => {
    panels.current?.scrollTo({ y: 0, animated: false });
  }, [tools]);

  function snapshot(): void {
    const range = analysis.range ?? analysis.extent;
    const reports = [
      range && rangeReport(voice, subject, range),
      findings.statistics,
      findings.fit,
      ...findings.cursors,
    ];
    takeSnapshot(mainGraph.current, [
      ...reports.flatMap(report => (report ? captionOf(report) : [])),
      ...findings.warnings,
    ]);
    if (secondGraph.current) takeSnapshot(secondGraph.current, findings.spectrum && captionOf(findings.spectrum));
  }

  const isBeside = wide || width > 1.5 * height;
  const fields: ReactNode = <RangeFields analysis={analysis} />;
  return (
    <View style={[layout.fill, isBeside && styles.beside]}>
      <View style={analysis.secondGraph ? styles.twoGraphs : styles.oneGraph}>
        <Graphs analysis={analysis} marks={marks} mainRef={mainGraph} secondRef={secondGraph} />
      </View>
      <View style={isBeside ? [styles.side, board && styles.boardSide] : styles.below}>
        <ToolBar analysis={analysis} onSnapshot={snapshot} />
        <ScrollView ref={panels} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.panels}>
          {wide && fields}
          <Results analysis={analysis} findings={findings} />
          {!wide && fields}
        </ScrollView>
      </View>
    </View>
  );
}
