import type { ComponentType } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ArtworkPalette } from './palette';
import { AlertDisc, CheckDisc, SymbolDisc, TextLines } from './scene-parts';

/** The scenes of empty and error states, each drawn on a 220 by 150 grid. */
export const stateScenes = {
  patients: ({ cream, paper, peach, lilac }) => (
    <>
      <Rect
        x={58}
        y={28}
        width={108}
        height={62}
        rx={12}
        fill={cream}
        transform="rotate(6 112 59)"
      />
      <Rect x={44} y={54} width={126} height={62} rx={12} fill={paper} />
      <Circle cx={73} cy={77} r={8} fill={peach} />
      <Path d="M59 102a14 12 0 0 1 28 0z" fill={lilac} />
      <TextLines x={101} y={79} width={50} />
      <SymbolDisc x={168} y={112}>
        <Path d="M-7 0H7M0-7V7" />
      </SymbolDisc>
    </>
  ),
  absence: ({ paper, cream, peach, lilac }) => (
    <>
      <Path d="M82 50V40a8 8 0 0 1 8-8h24a8 8 0 0 1 8 8v10" />
      <Rect x={46} y={50} width={112} height={70} rx={14} fill={paper} />
      <Rect x={66} y={50} width={11} height={70} fill={lilac} />
      <Rect x={127} y={50} width={11} height={70} fill={lilac} />
      <Circle cx={102} cy={85} r={14} fill={cream} />
      <Path d="M96 85h12M102 79v12" stroke={peach} strokeWidth={4} />
      <SymbolDisc x={160} y={112}>
        <Path d="M-7 0H7M1-6l6 6-6 6" />
      </SymbolDisc>
    </>
  ),
  search: ({ paper, cream, peach }) => (
    <>
      <Rect x={52} y={28} width={88} height={94} rx={12} fill={paper} />
      <TextLines x={68} y={49} width={52} />
      <TextLines x={68} y={88} width={30} />
      <Rect
        x={156}
        y={98}
        width={30}
        height={12}
        rx={6}
        fill={peach}
        transform="rotate(45 156 104)"
      />
      <Circle cx={138} cy={86} r={27} fill={cream} />
      <Path d="M122 84a16 16 0 0 1 14-14" />
    </>
  ),
  doses: ({ paper, cream, lilac, peach }) => (
    <>
      <Path d="M90 70l3-32a6 6 0 0 1 6-5h22a6 6 0 0 1 6 5l3 32z" fill={cream} />
      <Rect x={42} y={68} width={136} height={46} rx={12} fill={paper} />
      <Path d="M88 68v46M132 68v46M103 44h14" />
      <Circle cx={65} cy={91} r={8} fill={peach} />
      <Circle cx={110} cy={91} r={9} strokeDasharray="0.5 6.5" />
      <Path d="M156 82a9 9 0 1 0 8 11 7 7 0 0 1-8-11z" fill={lilac} />
    </>
  ),
  checks: ({ paper, cream }) => (
    <>
      <Path
        d="M134 30c11 7 21 9 31 10v28c0 21-13 34-31 42-18-8-31-21-31-42V40c10-1 20-3 31-10z"
        fill={cream}
      />
      <Path
        d="M98 28c13 8 26 11 38 12v35c0 25-16 41-38 51-22-10-38-26-38-51V40c12-1 25-4 38-12z"
        fill={paper}
      />
      <Path d="M81 76l12 12 23-25" strokeWidth={5} />
    </>
  ),
  offDuty: ({ paper, cream, peach, lilac }) => (
    <>
      <Circle cx={134} cy={54} r={15} fill={cream} />
      <Path d="M106 108a28 30 0 0 1 56 0z" fill={lilac} />
      <Circle cx={90} cy={54} r={19} fill={peach} />
      <Path d="M52 120a38 38 0 0 1 76 0z" fill={paper} />
      <Path d="M84 103h12M90 97v12" stroke={lilac} strokeWidth={4} />
      <SymbolDisc x={160} y={112}>
        <Path d="M0-8v8l6 4" />
      </SymbolDisc>
    </>
  ),
  announcements: ({ paper, lilac, peach }) => (
    <G transform="rotate(-12 110 76)">
      <Path d="M74 88l6 28a7 7 0 0 0 14-3l-4-25z" fill={peach} />
      <Path d="M90 56c20-2 34-10 48-20v76c-14-10-28-18-48-20z" fill={paper} />
      <Path d="M90 56H72a18 18 0 0 0 0 36h18z" fill={lilac} />
      <Rect x={136} y={32} width={10} height={84} rx={5} fill={peach} />
      <Path d="M160 74h14M158 55l11-7M158 93l11 7" />
    </G>
  ),
  inr: ({ paper, mint, peach, lilac }) => (
    <>
      <Rect x={44} y={34} width={122} height={80} rx={12} fill={paper} />
      <Rect x={55} y={60} width={100} height={28} rx={5} fill={mint} stroke="none" />
      <Path d="M62 90l24-22 22 12 26-24" strokeDasharray="0.5 7" />
      <Circle cx={62} cy={90} r={5} fill={lilac} />
      <Path d="M162 70c11 13 21 24 21 36a21 21 0 0 1-42 0c0-12 10-23 21-36z" fill={peach} />
      <Path d="M151 107a11 11 0 0 0 9 10" />
    </>
  ),
  allClear: ({ paper, cream, peach }) => (
    <>
      <Path d="M138 72h8a14 14 0 0 1 0 28h-12" />
      <Path d="M70 62h70v26a28 28 0 0 1-28 28H98a28 28 0 0 1-28-28z" fill={paper} />
      <Rect x={54} y={116} width={102} height={9} rx={4.5} fill={cream} />
      <Path d="M94 50c-8-9 8-13 0-22M114 50c-8-9 8-13 0-22" stroke={peach} strokeWidth={4} />
      <CheckDisc x={105} y={88} />
    </>
  ),
  offline: ({ paper, peach }) => (
    <>
      <Circle cx={144} cy={52} r={20} fill={peach} />
      <Path d="M72 108a23 23 0 0 1-2-46 34 34 0 0 1 66 2 22 22 0 1 1 8 44z" fill={paper} />
      <SymbolDisc x={150} y={108}>
        <Path d="M-5.5-5.5l11 11M5.5-5.5l-11 11" />
      </SymbolDisc>
    </>
  ),
  error: ({ paper, cream }) => (
    <>
      <Path
        d="M78 26h44l24 24v64a10 10 0 0 1-10 10H78a10 10 0 0 1-10-10V36a10 10 0 0 1 10-10z"
        fill={paper}
      />
      <Path d="M122 26v16a8 8 0 0 0 8 8h16z" fill={cream} />
      <TextLines x={84} y={66} width={44} />
      <TextLines x={84} y={94} width={30} />
      <AlertDisc x={148} y={110} />
    </>
  ),
  mailSent: ({ paper, cream, peach }) => (
    <>
      <Path d="M30 62h16M24 76h22M34 90h12" stroke={peach} strokeWidth={4} />
      <Rect x={58} y={40} width={108} height={72} rx={12} fill={paper} />
      <Path
        d="M70 40h84a12 12 0 0 1 10 6l-46 34a10 10 0 0 1-12 0L60 46a12 12 0 0 1 10-6z"
        fill={cream}
      />
      <CheckDisc x={164} y={108} />
    </>
  ),
} satisfies Record<string, ComponentType<ArtworkPalette>>;
