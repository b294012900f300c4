import React from 'react';
import {Switch, View} from 'react-native';
import {useTheme} from '../../theme/useTheme';
import {ListRow} from './ListRow';

/** The whole row is the control, so the switch itself takes neither touches nor focus. */
export function SwitchRow({isOn, onChange, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View pointerEvents="none" aria-hidden>
          <Switch
            value={isOn}
            thumbColor={colors.onDark}
            trackColor={{false: colors.strongBorder, true: colors.action}}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
