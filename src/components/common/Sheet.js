import React from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../context/LocaleContext';
import {CARD_GAP, contentColumn, GUTTER, radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from './AppText';
import {DeferredMount} from './Deferred';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';

/** A bottom sheet whose content scrolls between a title and an optional `footer`. */
export function Sheet({isVisible, title, footer, onClose, children}) {
  const styles = useStyles();
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isVisible={isVisible} onDismiss={onClose} style={styles.overlay}>
      <View style={[styles.sheet, !footer && {paddingBottom: insets.bottom}]}>
        <View style={styles.heading}>
          <AppText role="heading" variant="sectionTitle" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <DeferredMount>{children}</DeferredMount>
        </ScrollView>
        {footer}
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: {justifyContent: 'flex-end', margin: 0},
  sheet: {
    ...contentColumn,
    maxHeight: '85%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: CARD_GAP,
    paddingLeft: GUTTER,
  },
  title: {flex: 1},
  content: {gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
}));
