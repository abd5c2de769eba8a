import type { ReactElement } from 'react';

import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';

import { TIME_UNITS, type ImportChoices, type ImportPreview } from '../../Models/DataImport';

import { Select, type Option } from '../../Components/Select';

interface Props {
  preview: ImportPreview;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

const UNIT_OPTIONS = TIME_UNITS.map(unit => ({ value: unit, label: unit }));

/** Which column is the time, and what it counts. */
export function TimeFields({ preview: { candidates, times }, choices, onChoose }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const found = choices.timeKey === undefined && times.length > 0;
  const automatic = found
    ? t('import.recognised', { columns: times.map(names.column).join(', ') })
    : t('import.automatic');
  const options: Option<ImportChoices['timeKey']>[] = [
    { value: undefined, label: automatic },
    ...candidates.map(column => ({ value: column.key, label: names.column(column) })),
    { value: null, label: t('import.noTime') },
  ];
  return (
    <>
      <Select
        label={t('import.timeColumn')}
        options={options}
        value={times.length === 0 ? (choices.timeKey ?? null) : choices.timeKey}
        onChange={timeKey => onChoose({ timeKey })}
      />
      {times.map(
        ({ key, name, timeUnit }) =>
          timeUnit && (
            <Select
              key={key}
              label={t('import.unitOf', { column: name })}
              options={UNIT_OPTIONS}
              value={choices.timeUnits?.[key] ?? timeUnit}
              onChange={unit => onChoose({ timeUnits: { ...choices.timeUnits, [key]: unit } })}
            />
          ),
      )}
    </>
  );
}
