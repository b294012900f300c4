import React from 'react';
import {StyleSheet, View} from 'react-native';
import {fixedColors} from '../../theme/colors';
import {Gradient} from '../common/Gradient';

// Dark enough for white text to keep a contrast of 4.5:1 over a white photo.
const SHADE_OPACITY = 0.66;
const FADE_HEIGHT = 48;

/** Darkens a picture from below, behind `children`. */
export function ShadedCaption({style, children}) {
  const shade = {
    startColor: fixedColors.photoShade,
    endColor: fixedColors.photoShade,
    isVertical: true,
  };
  return (
    <View style={styles.caption}>
      <View style={styles.fade}>
        <Gradient {...shade} startOpacity={0} endOpacity={SHADE_OPACITY} />
      </View>
      <View>
        <Gradient {...shade} startOpacity={SHADE_OPACITY} endOpacity={0.9} />
        <View style={style}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {pointerEvents: 'none'},
  fade: {height: FADE_HEIGHT},
});
