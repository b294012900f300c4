import React from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A row of a `RowsCard`. A pressable row ends in a chevron unless it has an `accessory`. */
export function ListRow({
  icon,
  iconColor = 'action',
  title,
  subtitle,
  accessory,
  selectable,
  ...touchableProps
}) {
  const Row = touchableProps.onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...touchableProps}>
      {icon && <Icon name={icon} size={22} color={iconColor} />}
      <View style={styles.texts}>
        <AppText selectable={selectable}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="metadata" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory ?? (touchableProps.onPress && <Icon name="chevron-right" />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  texts: {flex: 1},
});
