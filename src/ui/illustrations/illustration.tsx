import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { featureScenes } from './feature-scenes';
import { getOutlineProps, useArtworkPalette } from './palette';
import { SceneBackdrop } from './scene-parts';
import { stateScenes } from './state-scenes';

const scenes = { ...stateScenes, ...featureScenes };

export type IllustrationName = keyof typeof scenes;

type Props = { name: IllustrationName; scale?: number };

export function Illustration({ name, scale = 1 }: Props) {
  const palette = useArtworkPalette();
  const Scene = scenes[name];
  const isStateScene = name in stateScenes;
  const grid = isStateScene ? { width: 220, height: 150 } : { width: 280, height: 240 };
  return (
    <View
      aria-hidden
      style={{
        alignSelf: 'center',
        width: grid.width * scale,
        maxWidth: '100%',
        aspectRatio: grid.width / grid.height,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${grid.width} ${grid.height}`}>
        <G {...getOutlineProps(palette, 2.5)}>
          {isStateScene && <SceneBackdrop />}
          <Scene {...palette} />
        </G>
      </Svg>
    </View>
  );
}
