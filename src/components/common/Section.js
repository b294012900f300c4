import React from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP} from '../../theme/metrics';
import {AppText} from './AppText';

/** A serif heading, with an optional control at its right, over `children`. */
export function Section({title, accessory, children}) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="sectionTitle" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

/** An upper-case label over `children`, as in Settings and forms. */
export function Group({label, children}) {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: CARD_GAP, marginTop: 4},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: {flexShrink: 1},
  group: {gap: CARD_GAP, marginTop: 8},
});
