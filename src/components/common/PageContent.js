import React from 'react';
import {StyleSheet, View} from 'react-native';
import {contentColumn, GUTTER} from '../../theme/metrics';

/** The column that holds a screen's blocks. */
export function PageContent({style, children}) {
  return <View style={[styles.content, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER,
  },
});
