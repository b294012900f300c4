import React from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A tinted message. With `actionLabel` and `onPress` the whole notice is a link. */
export function Notice({
  icon = 'information-outline',
  message,
  tone = 'info',
  actionLabel,
  onPress,
}) {
  const {colors} = useTheme();
  const {fill, color} = tones[tone];
  const style = [styles.notice, {backgroundColor: colors[fill]}];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="metadata" color={color}>
          {message}
        </AppText>
        {onPress && (
          <AppText variant="metadataStrong" color={color} style={styles.action}>
            {actionLabel}
          </AppText>
        )}
      </View>
    </>
  );

  return onPress ? (
    <Touchable role="link" onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  texts: {flex: 1},
  action: {textDecorationLine: 'underline'},
});
