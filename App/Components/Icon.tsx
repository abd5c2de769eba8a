import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMirrored } from '../Helpers/useMirrored';

import { palette, size as sizes } from '../Theme';

import { Glyph } from './Glyph';

export type IconName = ComponentProps<typeof Glyph>['name'];

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
}

const DIRECTIONAL = new Set<IconName>(['chevron-left', 'chevron-right', 'undo', 'redo']);

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = sizes.icon, colour = palette.ink }: Props): ReactElement {
  const flipped = useMirrored() && DIRECTIONAL.has(name);
  return <Glyph aria-hidden name={name} size={size} color={colour} style={flipped && styles.flipped} />;
});

const styles = StyleSheet.create({ flipped: { transform: [{ scaleX: -1 }] } });
