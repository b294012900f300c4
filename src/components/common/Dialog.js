import React from 'react';
import {ScrollView, View} from 'react-native';
import {CARD_GAP, radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconTile} from './IconTile';
import {Overlay} from './Overlay';

export function Dialog({
  isVisible,
  icon,
  title,
  message,
  isDestructive = false,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  return (
    <Overlay
      isVisible={isVisible}
      onDismiss={onCancel}
      animationIn="fadeIn"
      animationOut="fadeOut">
      <View role="alertdialog" aria-label={title} style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile
            icon={icon}
            tone={isDestructive ? 'error' : 'info'}
            size={60}
            isRound
          />
          <AppText role="heading" variant="sectionTitle" style={styles.text}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="tinted" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: {alignItems: 'center', gap: 10, padding: 20},
  text: {textAlign: 'center'},
  buttons: {alignSelf: 'stretch', gap: CARD_GAP, marginTop: 8},
}));
