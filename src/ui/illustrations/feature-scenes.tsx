import type { ComponentType } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { type ArtworkPalette, useArtworkPalette } from './palette';
import { AlertDisc, DosageFormDisc, TextLines } from './scene-parts';

function Halo({ fill }: { fill: string }) {
  return (
    <G fill={fill} stroke="none">
      <Circle cx={140} cy={120} r={116} opacity={0.45} />
      <Circle cx={140} cy={120} r={90} />
    </G>
  );
}

function Meter() {
  const { paper, lilac, peach, cream } = useArtworkPalette();
  return (
    <>
      <Rect x={130} y={160} width={20} height={44} rx={5} fill={cream} />
      <Circle cx={140} cy={191} r={4} fill={peach} stroke="none" />
      <Rect x={100} y={48} width={80} height={122} rx={24} fill={paper} />
      <Rect x={113} y={64} width={54} height={48} rx={10} fill={lilac} />
      <Path d="M126 88h9M145 88h9" />
      <Circle cx={140} cy={140} r={11} fill={peach} />
    </>
  );
}

/** The scenes that lead a screen, each drawn on a 280 by 240 grid. */
export const featureScenes = {
  signIn: ({ backdrop, lilac, paper, peach, mint }) => (
    <>
      <Circle cx={140} cy={120} r={104} fill={backdrop} stroke="none" />
      <Circle cx={140} cy={120} r={114} stroke={lilac} strokeDasharray="0.5 10" strokeWidth={3} />
      <Rect x={82} y={48} width={116} height={148} rx={18} fill={paper} />
      <Rect x={116} y={37} width={48} height={22} rx={11} fill={peach} />
      {[90, 126].map((y) => (
        <G key={y}>
          <Circle cx={110} cy={y} r={11} fill={mint} />
          <Path d={`M105 ${y}l4 4 6-8`} />
          <TextLines x={133} y={y - 5} width={46} />
        </G>
      ))}
      <Circle cx={110} cy={162} r={11} strokeDasharray="0.5 6.4" />
      <TextLines x={133} y={157} width={46} />
      <DosageFormDisc x={34} y={82} form="capsule" />
      <DosageFormDisc x={238} y={60} form="drops" />
      <DosageFormDisc x={232} y={188} form="injection" />
    </>
  ),
  meter: ({ backdrop, lilac }) => (
    <>
      <Halo fill={backdrop} />
      <Meter />
      <Path
        d="M194 76a22 22 0 0 1 0 26M205 67a37 37 0 0 1 0 44M86 76a22 22 0 0 0 0 26M75 67a37 37 0 0 0 0 44"
        stroke={lilac}
        strokeWidth={4}
      />
    </>
  ),
  meterProblem: ({ backdrop }) => (
    <>
      <Halo fill={backdrop} />
      <Meter />
      <AlertDisc x={182} y={158} />
    </>
  ),
  meterAlarm: ({ alarmBackdrop, alarm, onAlarm }) => (
    <>
      <Halo fill={alarmBackdrop} />
      <Meter />
      <Path d="M184 138l20 36h-40z" fill={alarm} stroke={alarm} strokeWidth={8} />
      <Path d="M184 150v10M184 168v.1" stroke={onAlarm} strokeWidth={3.5} />
    </>
  ),
  phoneProblem: ({ backdrop, paper, lilac, peach }) => (
    <>
      <Halo fill={backdrop} />
      <Rect x={98} y={46} width={84} height={148} rx={18} fill={paper} />
      <Path d="M130 58h20" stroke={lilac} strokeWidth={5} />
      <Circle cx={140} cy={114} r={28} fill={lilac} />
      <Path d="M131 106l17 16-8 8V98l8 8-17 16" />
      <Path d="M126 182h28" stroke={peach} strokeWidth={4} />
      <AlertDisc x={184} y={166} />
    </>
  ),
} satisfies Record<string, ComponentType<ArtworkPalette>>;
