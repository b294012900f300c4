import React, {Children} from 'react';
import {View} from 'react-native';
import {radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {Touchable} from './Touchable';

/** A white surface; with `onPress`, a button. */
export function Card({style, ...props}) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, style]} {...props} />;
}

/** A card whose children are rows with a line between them. */
export function RowsCard({children}) {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.dividedRow}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rows: {paddingVertical: 2},
  dividedRow: {borderTopWidth: 1, borderTopColor: colors.border},
}));
