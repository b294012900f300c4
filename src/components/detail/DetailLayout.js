import React, {useState} from 'react';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../context/LocaleContext';
import {fixedColors} from '../../theme/colors';
import {
  CARD_GAP,
  contentColumn,
  GUTTER,
  MIN_TOUCH_SIZE,
} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {ActionBar} from '../common/ActionBar';
import {AppText} from '../common/AppText';
import {DeferredMount} from '../common/Deferred';
import {FocusedStatusBar} from '../common/FocusedStatusBar';
import {Gradient} from '../common/Gradient';
import {BackButton, PageEdge} from '../common/Header';
import {PageContent} from '../common/PageContent';
import {Touchable} from '../common/Touchable';
import {ShadedCaption} from '../places/ShadedCaption';

const PHOTO_HEIGHT_RATIO = 0.42;
const ILLUSTRATION_HEIGHT_RATIO = 0.28;
const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * CARD_GAP;
const TOP_BAR_FADE_DISTANCE = 60;

/** Holds Back and `action`. It gains a background and the title as the picture scrolls away. */
function TopBar({title, action, opacity}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      style={[styles.topBar, {paddingTop: insets.top}]}>
      <Gradient
        startColor={fixedColors.photoShade}
        endColor={fixedColors.photoShade}
        startOpacity={0.4}
        endOpacity={0}
        isVertical
      />
      <Animated.View
        pointerEvents="none"
        style={[styles.topBarBackground, {opacity}]}
      />
      <View pointerEvents="box-none" style={styles.topBarRow}>
        <BackButton variant="onPhoto" />
        <Animated.View
          pointerEvents="none"
          aria-hidden
          style={[styles.topBarTitle, {opacity}]}>
          <AppText
            variant="sectionTitle"
            color="onDark"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </Animated.View>
        {action}
      </View>
    </View>
  );
}

function Titles({title, subtitle, color}) {
  return (
    <View>
      <AppText role="heading" variant="pageTitle" color={color}>
        {title}
      </AppText>
      {Boolean(subtitle) && <AppText color={color}>{subtitle}</AppText>}
    </View>
  );
}

/**
 * The page of a place or an event: a picture, blocks and fixed `actions`. The
 * title lies on a photo, and below an illustration, which a shade would spoil.
 * `onOpenPhotos` is given when the picture is a photo; the gallery has its credit.
 */
export function DetailLayout({
  picture,
  onOpenPhotos,
  badges,
  title,
  subtitle,
  topAction,
  actions,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {t} = useLocale();
  const hasPhoto = Boolean(onOpenPhotos);
  const pictureHeight =
    insets.top +
    useWindowDimensions().height *
      (hasPhoto ? PHOTO_HEIGHT_RATIO : ILLUSTRATION_HEIGHT_RATIO);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const fadeEnd = pictureHeight - insets.top - TOP_BAR_HEIGHT - 30;
  const topBarOpacity = scrollOffset.interpolate({
    inputRange: [fadeEnd - TOP_BAR_FADE_DISTANCE, fadeEnd],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  const badgeRow = <View style={styles.badges}>{badges}</View>;

  return (
    <View style={styles.screen}>
      <FocusedStatusBar />
      <TopBar title={title} action={topAction} opacity={topBarOpacity} />
      <Animated.ScrollView
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{nativeEvent: {contentOffset: {y: scrollOffset}}}],
          {useNativeDriver: true},
        )}
        contentContainerStyle={!actions && {paddingBottom: insets.bottom}}>
        <View
          style={[
            styles.hero,
            {minHeight: pictureHeight, paddingTop: insets.top + TOP_BAR_HEIGHT},
          ]}>
          {hasPhoto ? (
            <Touchable
              aria-label={t('gallery.open')}
              onPress={onOpenPhotos}
              style={styles.picture}>
              {picture}
            </Touchable>
          ) : (
            <View style={styles.picture}>{picture}</View>
          )}
          {hasPhoto ? (
            <ShadedCaption>
              <View style={styles.caption}>
                {badgeRow}
                <Titles title={title} subtitle={subtitle} color="onDark" />
              </View>
              <PageEdge />
            </ShadedCaption>
          ) : (
            <View>
              <View style={styles.caption}>{badgeRow}</View>
              <PageEdge />
            </View>
          )}
        </View>
        <PageContent>
          {!hasPhoto && (
            <Titles title={title} subtitle={subtitle} color="text" />
          )}
          <DeferredMount>{children}</DeferredMount>
        </PageContent>
      </Animated.ScrollView>
      {actions && <ActionBar actions={actions} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1},
  hero: {justifyContent: 'flex-end'},
  picture: {
    ...StyleSheet.absoluteFillObject,
    overflow: 'hidden',
    backgroundColor: colors.headerStart,
  },
  caption: {
    ...contentColumn,
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingBottom: 14,
  },
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  topBar: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  topBarBackground: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: colors.headerStart,
  },
  topBarRow: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: TOP_BAR_HEIGHT,
    paddingHorizontal: GUTTER,
  },
  topBarTitle: {flex: 1},
}));
