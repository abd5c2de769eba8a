import { Document, Image, Page, pdf, StyleSheet, Text, View, type Styles } from '@react-pdf/renderer';
import { createContext, Fragment, useContext, type ReactElement } from 'react';

import { withUprightFigures } from '../../Models/Bidi';
import { readsRightToLeft } from '../../Models/Language';
import { scaleToFit } from '../../Models/MediaItem';
import { PAPER, PRINT_COLOURS, type Report, type ReportItem, type ReportPicture } from '../../Models/Report';
import type { FontsPort } from '../Fonts/FontsPort';
import { familiesFor } from './Families.web';
import { platesOf } from './Plates.web';
import { breaksIn, paragraphsOf, runsRightToLeft } from './Prose.web';

const PICTURE_BOX = { width: PAPER.width - 2 * PAPER.margin, height: PAPER.maxPictureHeight };

const styles = StyleSheet.create({
  page: { padding: PAPER.margin, fontSize: PAPER.body, color: PRINT_COLOURS.text },
  header: { paddingBottom: 8, borderBottomWidth: 2, borderColor: PRINT_COLOURS.accent },
  title: { fontSize: PAPER.title, fontWeight: 700, marginBottom: 4 },
  byline: { color: PRINT_COLOURS.label },
  heading: { fontSize: PAPER.heading, fontWeight: 700, marginTop: 16 },
  label: { fontWeight: 700, marginTop: 8, marginBottom: 3 },
  picture: { alignSelf: 'center', marginBottom: 4 },
  answer: { marginVertical: 3, paddingHorizontal: 8, borderColor: PRINT_COLOURS.accent },
  remark: { fontSize: PAPER.small, color: PRINT_COLOURS.label, marginTop: 2 },
  rule: { marginTop: 8, borderTopWidth: 0.5, borderColor: PRINT_COLOURS.rule },
  folio: { position: 'absolute', bottom: 24, left: 0, right: 0, textAlign: 'center', fontSize: PAPER.small },
});

const MirroredContext = createContext(false);

function Prose({ text, style }: { text?: string; style?: Styles[string] }): ReactElement[] {
  const mirrored = useContext(MirroredContext);
  return (text ? paragraphsOf(text) : []).map((paragraph, index) => {
    const flow = runsRightToLeft(paragraph, mirrored) ? ({ direction: 'rtl', textAlign: 'right' } as const) : {};
    return (
      <Text key={index} hyphenationCallback={breaksIn} style={{ ...flow, ...style }}>
        {withUprightFigures(paragraph) || ' '}
      </Text>
    );
  });
}

function Picture({ picture, plate }: { picture: ReportPicture; plate: Blob }): ReactElement {
  const factor = Math.min(1, scaleToFit(picture, PICTURE_BOX));
  return (
    <Image
      cache={false}
      src={plate}
      style={{ ...styles.picture, width: picture.width * factor, height: picture.height * factor }}
    />
  );
}

/** The first item of a section carries the heading, so that no heading is left alone at the foot of a page. */
function Item({ item, plate, heading }: { item: ReportItem; plate?: Blob; heading?: string }): ReactElement {
  const edge = useContext(MirroredContext) ? { borderRightWidth: 2 } : { borderLeftWidth: 2 };
  return (
    <>
      <View wrap={false} minPresenceAhead={5 * PAPER.body} style={heading ? undefined : styles.rule}>
        <Prose text={heading} style={styles.heading} />
        <Prose text={item.label} style={styles.label} />
        {item.picture && plate && <Picture picture={item.picture} plate={plate} />}
      </View>
      <Prose text={item.text} />
      {!!item.answer && (
        <View style={[styles.answer, edge]}>
          <Prose text={item.answer} />
        </View>
      )}
      <Prose text={item.remark} style={styles.remark} />
    </>
  );
}

function textOf({ title, byline, sections }: Report): string {
  const items = sections.flatMap(({ heading, items }) => [
    heading,
    ...items.flatMap(item => [item.label, item.text, item.answer, item.remark]),
  ]);
  return [title, ...byline, ...items].join(' ');
}

export async function typeset(report: Report, fonts: FontsPort): Promise<Uint8Array> {
  const fontFamily = await familiesFor(textOf(report), report.language, fonts);
  const plates = await platesOf(report);
  const file = await pdf(
    <Document title={report.title} language={report.language} creator="Kymo">
      <Page size={[PAPER.width, PAPER.height]} style={{ ...styles.page, fontFamily }}>
        <MirroredContext value={readsRightToLeft(report.language)}>
          <View style={styles.header}>
            <Prose text={report.title} style={styles.title} />
            <Prose text={report.byline.join('\n')} style={styles.byline} />
          </View>
          {report.sections.map(({ heading, items }) => (
            <Fragment key={heading}>
              {items.map((item, index) => (
                <Item
                  key={index}
                  item={item}
                  plate={item.picture && plates.get(item.picture)}
                  heading={index === 0 ? heading : undefined}
                />
              ))}
            </Fragment>
          ))}
        </MirroredContext>
        <Text fixed style={styles.folio} render={({ pageNumber, totalPages }) => `${pageNumber} / ${totalPages}`} />
      </Page>
    </Document>,
  ).toBlob();
  return new Uint8Array(await file.arrayBuffer());
}
