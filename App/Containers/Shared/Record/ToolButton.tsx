import type { ReactElement } from 'react';

import { palette } from '../../../Theme';
import { styles } from '../RecordBarStyle';

import { steady } from '../../../Helpers/Steady';
import { CRAMPED_GROWTH } from '../../../Helpers/useBarGrowth';

import { Icon, type IconName } from '../../../Components/Icon';
import { Tappable } from '../../../Components/Tappable';
import { Txt } from '../../../Components/Txt';

interface Props {
  icon: IconName;
  label: string;
  /** For screen readers, where the label alone does not say what the button does. */
  spoken?: string;
  onPress: () => void;
  disabled?: boolean;
}

const ICON_SIZE = 24;

/** An icon over its name, which has one short line on a tablet too. */
export const ToolButton = steady(function ToolButton({ icon, label, spoken = label, ...press }: Props): ReactElement {
  return (
    <Tappable aria-label={spoken} {...press} style={styles.tool}>
      <Icon name={icon} size={ICON_SIZE} colour={palette.deepAccent} />
      <Txt
        kind="small"
        tone="accent"
        centred
        numberOfLines={1}
        maxFontSizeMultiplier={CRAMPED_GROWTH}
        style={styles.toolLabel}
      >
        {label}
      </Txt>
    </Tappable>
  );
});
