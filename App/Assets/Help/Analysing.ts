import type { HelpSource } from '../../Models/HelpTopic';

export const ANALYSING_HELP: HelpSource[] = [
  {
    id: 'Analysis',
    titleKey: 'analysis.title',
    related: ['choosingFit', 'Formula', 'Journal'],
    markdown: `
After a run, tap [[live.analyse]]. Choose the run and what goes on each axis. Then select a range: drag its two handles, type its limits, or tap [[analysis.selectAll]].

- [[statistics.title]] gives the minimum, maximum, mean, sample standard deviation, count and area. Area below the axis counts as negative.
- [[fit.tool]] draws a curve and gives its equation, each parameter with its standard error, and R². It needs no guess, and is saved with the run.
- [[cursor.title]] reads a value and the slope there. A second cursor gives differences.
- [[spectrum.title]] finds the strongest frequency in the range.

Missing samples are left out of every result. [[analysis.snapshot]] saves the graph with its results to the journal.`,
  },
  {
    id: 'choosingFit',
    titleKey: 'help.topics.choosingFit',
    related: ['Analysis', 'Formula'],
    markdown: `
Choose the curve that the science predicts, not the one with the highest R².

- [[fit.type.linear]] for a steady speed, a spring or a resistor.
- [[fit.type.quadratic]] for position under steady acceleration.
- [[fit.type.cubic]] for a smooth curve with two bends.
- [[fit.type.exponential]] for cooling, discharge, growth and decay. It needs positive y, so below 0 °C choose K under [[common.settings]].
- [[fit.type.power]] for inverse and inverse-square laws. It needs positive x and y.
- [[fit.type.logarithmic]] for sound level against distance. It needs positive x.
- [[fit.type.sine]] for pendulums, springs and waves.
- [[fit.type.gaussian]] for one peak or dip.

Select only the part where the law holds, and turn on [[fit.residuals]]. A good fit leaves scatter with no pattern.

If a fit does not converge, select at least one whole cycle or peak, or leave out the flat ends.`,
  },
  {
    id: 'Formula',
    titleKey: 'formula.add',
    related: ['Analysis', 'choosingFit'],
    markdown: `
A calculated column works out new values from other columns, for every run and while you record. Give it a name, a unit and a formula. Tap a column or function to insert it.

- **1/V** turns an inverse law into a straight line.
- **derivative(x)** is the rate of change with time, and **derivative(pH, V)** with another column.
- **integral(F)** is the running area.
- **smooth(a, 9)** averages over 9 points. Smooth noisy data before you take its derivative.

You can also use t for time, pi, sqrt, abs, exp, ln, log, sin, cos, tan, min and max. Angles are in radians, unless their column is in degrees.

A formula keeps the units that its columns had when you wrote it.`,
  },
  {
    id: 'Journal',
    titleKey: 'journal.title',
    related: ['JournalExport', 'Annotate'],
    markdown: `
Each experiment has a journal, in its header's menu. It lists snapshots, notes and images in order.

Take a [[displays.snapshot]] from any display or from [[analysis.title]]. In the journal, tap [[journal.addNote]] or [[journal.addImage]]. Each entry can be captioned, moved and deleted.

When you have finished, tap [[journal.export]] to hand it in.`,
  },
  {
    id: 'Annotate',
    titleKey: 'help.topics.images',
    related: ['Journal', 'permissions'],
    markdown: `
Take a photo or choose one, then draw on it and add arrows and text. You can change the marks later.

## Measuring
1. Photograph the object from straight in front, with a ruler beside it at the same distance.
2. Choose [[annotate.tool.scale]], drag along the ruler, and type that length and its unit.
3. Choose [[annotate.tool.distance]] and drag between two points. For an [[annotate.tool.angle]], tap one arm, the corner and the other arm.

Zoom in to place the ends exactly. The result is the same at every zoom.

Kymo removes location data from the photos and videos that you add.`,
  },
  {
    id: 'JournalExport',
    titleKey: 'journal.export',
    related: ['Journal', 'DataExport'],
    markdown: `
The export holds your names, the date, the journal's entries in order, and your answers to the lab's questions.

Choose [[journalExport.pdf]] to print or hand in, or [[journalExport.html]] for one file that opens in any browser. The app gives it to the share sheet, and a browser downloads it. When you are signed in, [[journalExport.upload]] puts it on your school's server.

If sending fails, the file stays on this device, even after a restart. Come back here and tap [[common.retry]].`,
  },
  {
    id: 'DataExport',
    titleKey: 'dataExport.title',
    related: ['Import', 'CloudFiles'],
    markdown: `
There are two kinds of file.

- [[dataExport.formats.csv]] holds the runs that you choose, for a spreadsheet. It uses your units and decimal mark. Time is in seconds from 0, and a gap is an empty cell.
- [[dataExport.formats.kymo]] holds the whole experiment. Use it as a backup, or to go on working on another device.`,
  },
  {
    id: 'Import',
    titleKey: 'import.title',
    related: ['DataExport', 'CloudFiles'],
    markdown: `
Choose [[home.openFile]] in the menu on Home. In a browser, you can also drop a file on the page.

Kymo opens its own experiment and activity files, and CSV from spreadsheets, SPARKvue, Capstone, Graphical Analysis, Logger Pro, phyphox and other sensor apps. Opening a file never overwrites your work.

For CSV, check the preview, and correct the time column or a unit if need be. Where a file can be read in two ways, Kymo asks you which is right.`,
  },
  {
    id: 'CloudFiles',
    titleKey: 'cloud.title',
    related: ['SignIn', 'DataExport'],
    markdown: `
With an account, you can keep experiments on your school's Kymo server. Only you see them.

To save one, open it, choose [[home.cloudFiles]] in its menu, and press the button at the foot. Kymo asks before it replaces a newer copy. Tap a file in the list to open a copy on this device.

For another cloud service, export a [[dataExport.formats.kymo]] to it through the share sheet, and open it later with [[cloud.otherServices]].`,
  },
];
