import React from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useTabBarLayout} from '../../hooks/useTabBarLayout';
import {CARD_GAP, contentColumn, GUTTER} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';

const MAX_CARDS_HEIGHT_RATIO = 0.32;

/** The bottom of the map: the credit, the Measure and locate buttons, and cards as `children`. */
export function MapPanel({isMeasuring, onToggleMeasuring, onLocate, children}) {
  const styles = useStyles();
  const {t} = useLocale();
  const {clearance} = useTabBarLayout();
  const maxHeight = useWindowDimensions().height * MAX_CARDS_HEIGHT_RATIO;

  return (
    <View
      pointerEvents="box-none"
      style={[styles.panel, {paddingBottom: clearance}]}>
      <View pointerEvents="box-none" style={styles.controls}>
        <AppText variant="caption" color="onMap" style={styles.credit}>
          {t('map.credit')}
        </AppText>
        <View style={styles.buttons}>
          <IconButton
            icon="ruler"
            label={t('map.measure')}
            role="switch"
            aria-checked={isMeasuring}
            variant={isMeasuring ? 'floatingActive' : 'floating'}
            onPress={onToggleMeasuring}
          />
          <IconButton
            icon="crosshairs-gps"
            label={t('map.locate')}
            variant="floating"
            onPress={onLocate}
          />
        </View>
      </View>
      <ScrollView
        style={[styles.cards, {maxHeight}]}
        contentContainerStyle={styles.cardList}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {...contentColumn, gap: CARD_GAP, paddingHorizontal: GUTTER},
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: CARD_GAP,
  },
  credit: {
    flexShrink: 1,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 5,
    backgroundColor: colors.mapCredit,
  },
  buttons: {gap: 10},
  cards: {flexGrow: 0},
  cardList: {gap: CARD_GAP},
}));
