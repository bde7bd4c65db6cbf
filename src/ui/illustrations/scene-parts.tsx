import type { PropsWithChildren } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { DosageForm } from '@/models/dosage-form';

import { dosageFormShapes } from './dosage-form-shapes';
import { useArtworkPalette } from './palette';

type Point = { x: number; y: number };

export function SceneBackdrop() {
  const { backdrop, lilac, peach } = useArtworkPalette();
  return (
    <G stroke="none">
      <Ellipse cx={110} cy={76} rx={98} ry={66} fill={backdrop} />
      <Circle cx={20} cy={28} r={4} fill={peach} />
      <Circle cx={204} cy={118} r={3} fill={lilac} />
      <Circle cx={192} cy={22} r={2.5} fill={lilac} />
    </G>
  );
}

/** A long and a short line that stand for text. */
export function TextLines({ x, y, width }: Point & { width: number }) {
  const { lilac } = useArtworkPalette();
  return (
    <Path d={`M${x} ${y}h${width}m${-width} 11h${width * 0.6}`} stroke={lilac} strokeWidth={5} />
  );
}

/** A solid disc with a symbol, whose coordinates are relative to the disc's center. */
export function SymbolDisc({ x, y, children }: PropsWithChildren<Point>) {
  const { ink, onInk } = useArtworkPalette();
  return (
    <G transform={`translate(${x} ${y})`} stroke={onInk} strokeWidth={3}>
      <Circle r={17} fill={ink} stroke="none" />
      {children}
    </G>
  );
}

export function CheckDisc(point: Point) {
  return (
    <SymbolDisc {...point}>
      <Path d="M-7 0l5 5 9-10" />
    </SymbolDisc>
  );
}

export function AlertDisc(point: Point) {
  return (
    <SymbolDisc {...point}>
      <Path d="M0-8V2M0 8v.1" />
    </SymbolDisc>
  );
}

export function DosageFormDisc({ x, y, form }: Point & { form: DosageForm }) {
  const palette = useArtworkPalette();
  const Shape = dosageFormShapes[form];
  return (
    <G transform={`translate(${x} ${y}) scale(1.3)`} strokeWidth={1.8}>
      <Circle r={22} fill={palette.paper} stroke="none" />
      <G transform="translate(-16 -16)">
        <Shape {...palette} />
      </G>
    </G>
  );
}
