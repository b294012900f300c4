import React, {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Fills its parent from `startColor` to `endColor`, diagonally unless `isVertical`. */
export const Gradient = memo(function Gradient({
  startColor,
  endColor,
  startOpacity = 1,
  endOpacity = 1,
  isVertical = false,
}) {
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View style={styles.fill} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={isVertical ? '0' : '1'}
            y2="1">
            <Stop
              offset="0"
              stopColor={startColor}
              stopOpacity={startOpacity}
            />
            <Stop offset="1" stopColor={endColor} stopOpacity={endOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {...StyleSheet.absoluteFillObject, pointerEvents: 'none'},
});
