import { strToU8, zipSync } from 'fflate';

import { imported, notesOn } from './device';

const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])));

describe('tables in the shapes that other apps save', () => {
  test.each([
    [
      'SPARKvue: runs of unequal length, named by a suffix, beside dates',
      '\ufeffDate and Time Run 1,Time (s) Run 1,pH Run 1,Date and Time Run 12,Time (s) Run 12,pH Run 12\r\n' +
        '3/4/25 9:10,0,7,3/5/25 9:12,0,4\r\n3/4/25 9:10,0.5,7.1,,,\r\n',
      ['[Run 1]', 'pH: 0=7 0.5=7.1', '[Run 12]', 'pH: 0=4'],
    ],
    [
      'Capstone in Spanish, with decimal commas',
      '"Tiempo (s) Serie Nº 3";"Aceleración (m/s²) Serie Nº 3"\n0,000;9,812\n0,050;9,790\n',
      ['[Serie Nº 3]', 'Aceleración (m/s²): 0=9.812 0.05=9.79'],
    ],
    [
      'Capstone with one time column for all runs',
      'Time (s) Auto,"Force, Ch P1 (N) Run #1","Force, Ch P1 (N) Run #2"\n0,1,3\n0.1,2,4\n',
      ['[Run #1]', 'Force, Ch P1 (N): 0=1 0.1=2', '[Run #2]', 'Force, Ch P1 (N): 0=3 0.1=4'],
    ],
    [
      'Capstone with brackets in a run name',
      'Time (s) Ice (salted),Temperature (°C) Ice (salted),Time (s) Ice,Temperature (°C) Ice\n0,-5,0,0\n',
      ['[Ice (salted)]', 'Temperature (°C): 0=-5', '[Ice]', 'Temperature (°C): 0=0'],
    ],
    [
      'Graphical Analysis, with a column added by hand',
      'Data Set 1:Time(s),Data Set 1:Position(m),Data Set 2:Time(s),Data Set 2:Position(m),double\n0,1,0,2,4\n0.05,1.5,0.1,3,6\n',
      ['[Data Set 1]', 'Position (m): 0=1 0.05=1.5', '[Data Set 2]', 'Position (m): 0=2 0.1=3', 'double: 0=4 0.1=6'],
    ],
    [
      'Graphical Analysis, events with entry',
      'Data Set 1:Volume(mL),Data Set 1:Pressure(kPa),Data Set 2:Volume(mL),Data Set 2:Pressure(kPa)\n20,101,20,99\n10,202,,\n',
      [
        '[Data Set 1]',
        'Volume (mL): 20 10',
        'Pressure (kPa): 101 202',
        '[Data Set 2]',
        'Volume (mL): 20',
        'Pressure (kPa): 99',
      ],
    ],
    [
      'Logger Pro in French, in minutes',
      '"Dernier : Temps (min)";"Dernier : pH"\n0;3,5\n0,5;4\n',
      ['[Dernier]', 'pH: 0=3.5 30=4'],
    ],
    [
      'Logger Pro text, with one data set under another',
      'Vernier Format 2\nlab.cmbl 5/6/2025 9:37:43 .\nRun 1\nTime\tForce\nt\tF\ns\tN\n\n0\t1\n1\t2\n\n' +
        'Vernier Format 2\nlab.cmbl 5/6/2025 9:37:43 .\nLatest\nTime\tForce\nt\tF\ns\tN\n\n0\t5\n1\t6\n',
      ['[]', 'Force (N): 0=1 1=2', '[]', 'Force (N): 0=5 1=6'],
    ],
    [
      'Logger Pro with a spectrum, which has no time, beside a run',
      'Latest: Time (s),Latest: Sound,FFT: Frequency (Hz),FFT: Amplitude\n0,2,0,7\n0.1,3,10,8\n,,20,9\n',
      ['[Latest]', 'Sound: 0=2 0.1=3', '[FFT]', 'Frequency (Hz): 0 10 20', 'Amplitude: 7 8 9'],
    ],
    [
      'Logger Pro with a colon in the names of runs',
      'Cart: light: Time (s),Cart: light: Force (N),Cart: heavy: Time (s),Cart: heavy: Force (N)\n0,1,0,2\n1,3,1,4\n',
      ['[Cart: light]', 'Force (N): 0=1 1=3', '[Cart: heavy]', 'Force (N): 0=2 1=4'],
    ],
    [
      'Sensor Logger with one reading',
      'time,seconds_elapsed,level\n1700000000100000000,0.1,0.8\n',
      ['[]', 'level: 0.1=0.8'],
    ],
    [
      'phyphox with two time columns',
      '"Time (s)"\t"Altitude (m)"\t"Time (velocity) (s)"\t"Velocity (m/s)"\n-5,0E-1\t1,0E0\t0,0E0\t2,0E0\n5,0E-1\t3,0E0\t1,0E0\t1,0E0\n1,5E0\t4,0E0\t""\t""',
      ['[]', 'Altitude (m): -0.5=1 0.5=3 1.5=4', 'Velocity (m/s): 0=2 1=1'],
    ],
    [
      'phyphox in Chinese',
      '"时间 (s)","加速度 x (m/s^2)"\n1.0E-2,9.8E0\n3.0E-2,9.7E0\n',
      ['[]', '加速度 x (m/s²): 0.01=9.8 0.03=9.7'],
    ],
    [
      'Science Journal in Unix milliseconds',
      'timestamp,AccX\n1700000000100,1.5\n1700000000167,2\n',
      ['[]', 'AccX: 0=1.5 0.067=2'],
    ],
    [
      'Science Journal with relative time and sensors taking turns',
      'relative_time,AccX,Light\n0,1,\n10,,50\n20,2,\n30,,51\n40,3,\n50,,52\n60,4,\n70,,53\n',
      ['[]', 'AccX: 0=1 0.02=2 0.04=3 0.06=4', 'Light: 0.01=50 0.03=51 0.05=52 0.07=53'],
    ],
    [
      'Sensor Logger',
      'time,seconds_elapsed,z\n1700000000100000000,0.1,1\n1700000000350000000,0.35,2\n',
      ['[]', 'z: 0.1=1 0.35=2'],
    ],
    [
      'Sensor Logger with nanoseconds alone',
      'time,z\n1700000000100000000,1\n1700000000350000000,2\n',
      ['[]', 'z: 0=1 0.25=2'],
    ],
    [
      'Physics Toolbox with a blank first line, typographic signs and trailing separators',
      '\ntime;gFx;Gain;\n0,10;−0,5612;−∞;\n0,20;0,1180;40,5;\n',
      ['[]', 'gFx: 0.1=-0.5612 0.2=0.118', 'Gain: 0.1=NaN 0.2=40.5'],
    ],
    [
      'Physics Toolbox with remarks and the clock, across midnight',
      '# sensor:linear_accelerometer\n# correction: x=0.0; y=0.0; z=0.0\ntime,ax (m/s^2)\n23:59:59:900,1\n00:00:00:025,2\n',
      ['[]', 'ax (m/s²): 0=1 0.125=2'],
    ],
    [
      'Physics Toolbox on iOS, with a repeated instant',
      'time,gFx\n2025-10-03 17:23:55.4640,0.1\n2025-10-03 17:23:55.4740,0.2\n2025-10-03 17:23:55.4740,0.3\n',
      ['[]', 'gFx: 0=0.1 0.01=0.2 0.01=0.3'],
    ],
    [
      'MakeCode, with a time column for each value',
      'sep=\t\ntime (source1)\tx\ttime (source1)\ty\n0\t5\t0\t25\n1.018\t6\t1.026\t16\n2.049\t7\t2.04\t9\n',
      ['[]', 'x: 0=5 1.018=6 2.049=7', 'y: 0=25 1.026=16 2.04=9'],
    ],
    [
      'a micro:bit log that gains a column',
      'Time (milliseconds),temperature\n500,21\nTime (milliseconds),temperature,light\n1500,22,90\n2500,22,91\n3500,23,92\n',
      ['[]', 'temperature: 0.5=21 1.5=22 2.5=22 3.5=23', 'light: 0.5=NaN 1.5=90 2.5=91 3.5=92'],
    ],
    [
      'a spreadsheet with a title, a row of units and a total',
      'Cooling,,\n,,\nTime,Water,\nmin,°C,\n0,80,\n2,71.5,\nMean,75.75,\n',
      ['[]', 'Water (°C): 0=80 120=71.5'],
    ],
    [
      'a spreadsheet headed as school books are',
      't / ms,v / m/s,U in V\n0,1,5\n20,2,6\n',
      ['[]', 'v (m/s): 0=1 0.02=2', 'U (V): 0=5 0.02=6'],
    ],
    [
      'a spreadsheet that starts away from the corner',
      ',,,\n,,Time (s),Height (cm)\n,,0,5\n,,1,7\n',
      ['[]', 'Height (cm): 0=5 1=7'],
    ],
    [
      'trials under a row of names',
      'Hot,,Cold,\nTime (s),T (°C),Time (s),T (°C)\n0,80,0,5\n',
      ['[Hot]', 'T (°C): 0=80', '[Cold]', 'T (°C): 0=5'],
    ],
    [
      'trials with the same headings',
      'Time (s),T (°C),,Time (s),T (°C)\n0,80,,0,5\n',
      ['[]', 'T (°C): 0=80', '[]', 'T (°C): 0=5'],
    ],
    [
      'trials named before the unit',
      'Trial 1 time (s),Trial 1 pH,Trial 2 time (s),Trial 2 pH\n0,7,0,4\n',
      ['[Trial 1]', 'pH: 0=7', '[Trial 2]', 'pH: 0=4'],
    ],
    [
      'two places measured at once',
      'Time (s),T (°C) inside,T (°C) outside\n0,20,5\n',
      ['[]', 'T inside (°C): 0=20', 'T outside (°C): 0=5'],
    ],
    [
      'a date column and a clock column',
      'Datum;Uhrzeit;CO2 (ppm)\n01.03.2025;23:30;800\n02.03.2025;08:00;450\n',
      ['[]', 'CO2 (ppm): 0=800 30600=450'],
    ],
    [
      'a date at the end of the row',
      'No,Time (s),F (N),Saved\n1,0,5,2025-01-02\n2,0.5,6,2025-01-02\n',
      ['[]', 'No: 0=1 0.5=2', 'F (N): 0=5 0.5=6'],
    ],
    [
      'measured periods, which are not the time',
      'Length (m),Period (s)\n0.25,1\n1,2\n',
      ['[]', 'Length (m): 0.25 1', 'Period (s): 1 2'],
    ],
    [
      'measured times that do not rise',
      'Trial,Reaction time (ms)\n1,250\n2,210\n',
      ['[]', 'Trial: 1 2', 'Reaction time (ms): 250 210'],
    ],
    ['a program’s names', 'time_ms,temp_min\n0,4\n250,5\n', ['[]', 'temp_min: 0=4 0.25=5']],
    ['days counted in the first column', 'Day,min\n1,4\n2,5\n', ['[]', 'min: 86400=4 172800=5']],
    ['the same date on every row', 'Date,Mass (kg)\n1/2/2025,4\n1/2/2025,5\n', ['[]', 'Mass (kg): 4 5']],
    [
      'Capstone with a typed column',
      'Time (s) Run 1,F (N) Run 1,Mass (kg) Set\n0,1,5\n1,2,6\n',
      ['[Run 1]', 'F (N): 0=1 1=2', 'Mass (kg): 0=5 1=6'],
    ],
    [
      'a heading merged over numbered trials',
      'Springs,,,\nMass (g),Length (cm),,Mean (cm)\n,1,2,\n10,1.1,1.3,1.2\n20,2.1,2.3,2.2\n',
      ['[]', 'Mass (g): 10 20', 'Length 1 (cm): 1.1 2.1', 'Length 2 (cm): 1.3 2.3', 'Mean (cm): 1.2 2.2'],
    ],
    [
      'a heading merged over named trials',
      'Time (min),T (°C),,\n,cup,mug,flask\n0,80,81,82\n1,70,75,81\n',
      ['[]', 'T cup (°C): 0=80 60=70', 'T mug (°C): 0=81 60=75', 'T flask (°C): 0=82 60=81'],
    ],
    [
      'a merged heading over a first row with a gap',
      'Mass (g),Length (cm),\n,1,3\n10,2,4\n',
      ['[]', 'Mass (g): NaN 10', 'Length (cm): 1 2', 'C: 3 4'],
    ],
    ['no header', '1,2.5\n2,3.5\n', ['[]', 'A: 1 2', 'B: 2.5 3.5']],
    ['numbers as names', 'Time (s),10,20\n0,1,2\n5,3,4\n', ['[]', '10: 0=1 5=3', '20: 0=2 5=4']],
    ['one column with decimal commas', 'Masse (kg)\n12,5\n13\n', ['[]', 'Masse (kg): 12.5 13']],
  ])('%s', async (_title, text, expected) => {
    expect(await imported(text)).toEqual(expected);
  });
});

describe('zipped tables', () => {
  test('a phyphox export is one run, without what it says about the device', async () => {
    const zip = zipOf({
      'Accelerometer.csv': '"Time (s)","Acceleration x (m/s^2)"\n0.01,1\n0.02,2\n',
      'Light.csv': '"Time (s)","Illuminance (lx)"\n0.5,300\n',
      'meta/time.csv': '"event","experiment time"\n"START",0\n',
    });
    expect(await imported(zip)).toEqual(['[]', 'Acceleration x (m/s²): 0.01=1 0.02=2', 'Illuminance (lx): 0.5=300']);
    expect(await notesOn(zip)).toEqual([]);
  });

  test('sensors with the same bare names take the names of their files, and share one start', async () => {
    const zip = zipOf({
      'Gravity.csv': 'time,x\n1700000001000,1\n1700000002000,2\n',
      'Gyroscope.csv': 'time,x\n1700000000500,7\n',
      'Annotation.csv': '',
      'Metadata.csv': 'version,device name\n3,phone\n',
    });
    expect(await imported(zip)).toEqual(['[]', 'Gravity x: 0.5=1 1.5=2', 'Gyroscope x: 0=7']);
  });

  test('numbered files and tables without time are runs of their own', async () => {
    const zip = zipOf({
      'lab/drop 1.csv': 'Time (s),h (m)\n0,2\n',
      'lab/drop 2.csv': 'Time (s),h (m)\n0,3\n',
      'lab/FFT.csv': 'Frequency (Hz),Amplitude\n5,1\n',
      '__MACOSX/lab/._drop 1.csv': '\0\x05',
    });
    expect(await imported(zip)).toEqual([
      '[drop 1]',
      'h (m): 0=2',
      '[drop 2]',
      'h (m): 0=3',
      '[FFT]',
      'Frequency (Hz): 5',
      'Amplitude: 1',
    ]);
  });
});
