import React from 'react';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../theme/metrics';
import {tones} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function Badge({label, icon, tone = 'info'}) {
  const {colors} = useTheme();
  const {fill, color} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="metadataStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.thumbnail,
  },
  label: {flexShrink: 1},
});
