import type { ComponentType } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { DosageForm } from '@/models/dosage-form';

import type { ArtworkPalette } from './palette';

/** Each shape is drawn on a 32 by 32 grid. */
export const dosageFormShapes: Record<DosageForm, ComponentType<ArtworkPalette>> = {
  tablet: ({ cream, peach }) => (
    <G transform="rotate(-18 16 16)">
      <Path d="M4.5 13.5v5a11.5 7.5 0 0 0 23 0v-5" fill={peach} />
      <Ellipse cx={16} cy={13.5} rx={11.5} ry={7.5} fill={cream} />
      <Path d="M11 13.5h10" />
    </G>
  ),
  capsule: ({ paper, lilac }) => (
    <G transform="rotate(-45 16 16)">
      <Rect x={3} y={10.5} width={26} height={11} rx={5.5} fill={paper} />
      <Path d="M16 10.5h7.5a5.5 5.5 0 0 1 0 11H16z" fill={lilac} />
    </G>
  ),
  injection: ({ paper, lilac }) => (
    <G transform="rotate(-45 16 16)">
      <Rect x={7} y={11.5} width={17} height={9} rx={2} fill={paper} />
      <Path d="M18 11.5H9a2 2 0 0 0-2 2v5a2 2 0 0 0 2 2h9z" fill={lilac} />
      <Path d="M0 16h7M24 9.5v13M24 16h6M30 12.5v7M11 11.5v3M14.5 11.5v3" />
    </G>
  ),
  drops: ({ cream }) => (
    <>
      <Path
        d="M16 4.5c4.5 5.5 8.5 9.8 8.5 14.5a8.5 8.5 0 0 1-17 0c0-4.7 4-9 8.5-14.5z"
        fill={cream}
      />
      <Path d="M11.8 19.5a4.3 4.3 0 0 0 3.5 3.8" />
    </>
  ),
  liquid: ({ paper, lilac, peach }) => (
    <>
      <Path
        d="M13 8v2.5c-3 1-4.5 2.5-4.5 5V26a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2V15.5c0-2.5-1.5-4-4.5-5V8z"
        fill={paper}
      />
      <Path d="M8.5 19c5-3 10 3 15 0v7a2 2 0 0 1-2 2h-11a2 2 0 0 1-2-2z" fill={lilac} />
      <Rect x={11.5} y={3.5} width={9} height={4.5} rx={1.5} fill={peach} />
    </>
  ),
  inhaler: ({ lilac, cream, paper }) => (
    <>
      <Rect x={9} y={3.5} width={7} height={8} rx={2} fill={paper} />
      <Path d="M7 9.5h11V19h4v9H12a5 5 0 0 1-5-5z" fill={lilac} />
      <Rect x={22} y={19} width={5} height={9} rx={1.5} fill={cream} />
    </>
  ),
  patch: ({ cream, peach }) => (
    <G transform="rotate(-10 16 16)">
      <Rect x={5.5} y={5.5} width={21} height={21} rx={6} fill={cream} />
      <Rect x={11.5} y={11.5} width={9} height={9} rx={2.5} fill={peach} />
    </G>
  ),
  cream: ({ paper, lilac, peach }) => (
    <G transform="rotate(35 16 16)">
      <Rect x={12.5} y={3} width={7} height={5} rx={1.5} fill={peach} />
      <Path d="M11.5 8h9L23 28H9z" fill={paper} />
      <Path d="M10.8 13.5h10.4l.9 7H9.9z" fill={lilac} />
    </G>
  ),
  sachet: ({ cream, peach }) => (
    <>
      <Rect x={7.5} y={4.5} width={17} height={23} rx={2.5} fill={cream} />
      <Path d="M11 9h1.5M15.3 9h1.5M19.5 9H21" />
      <Circle cx={16} cy={18.5} r={4} fill={peach} />
    </>
  ),
  other: ({ paper, lilac }) => (
    <>
      <Rect x={8} y={9} width={16} height={19} rx={3.5} fill={paper} />
      <Rect x={6.5} y={4} width={19} height={6} rx={2} fill={lilac} />
      <Path d="M16 15.5v7M12.5 19h7" />
    </>
  ),
};
