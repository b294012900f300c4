import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import * as natureScenes from '../../assets/scenes/natureScenes';
import {SCENE_HEIGHT, SCENE_WIDTH} from '../../assets/scenes/shapes';
import * as townScenes from '../../assets/scenes/townScenes';
import {Gradient} from './Gradient';

const SCENES = {...natureScenes, ...townScenes};

/** An illustration that covers its parent. */
export const Scene = memo(function Scene({name}) {
  const {sky, layers} = SCENES[name];
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Gradient startColor={sky[0]} endColor={sky[1]} isVertical />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
          preserveAspectRatio="xMidYMid slice">
          {layers.map(([fill, path]) => (
            <Path key={path} d={path} fill={fill} />
          ))}
        </Svg>
      </View>
    </View>
  );
});
