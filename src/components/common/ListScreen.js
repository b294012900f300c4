import {useScrollToTop} from '@react-navigation/native';
import {AnimatedFlashList} from '@shopify/flash-list';
import React, {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useTabBarLayout} from '../../hooks/useTabBarLayout';
import {CARD_GAP, contentColumn, GUTTER} from '../../theme/metrics';
import {AdStrip} from '../ads/AdStrip';
import {DeferredUpdates} from './Deferred';
import {Header} from './Header';

// Used until the first layout.
const ESTIMATED_HEADER_HEIGHT = 200;
const ESTIMATED_TITLE_HEIGHT = 70;
// About one row beyond the screen; each further one slows every keystroke and chip.
const DRAW_DISTANCE = 120;
// A new chip or sort starts at the top, so the list must not hold its old position.
const VISIBLE_POSITION_OPTIONS = {disabled: true};

function useHeaderCollapse(scrollResetKey) {
  // A new value commits the expanded position, which a programmatic scroll does
  // not. Presses on the header are measured against the committed position.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const scrollOffset = useMemo(() => new Animated.Value(0), [scrollResetKey]);
  const [titleHeight, setTitleHeight] = useState(ESTIMATED_TITLE_HEIGHT);

  return useMemo(() => {
    const interpolateOffset = outputRange =>
      scrollOffset.interpolate({
        inputRange: [0, titleHeight],
        outputRange,
        extrapolate: 'clamp',
      });
    return {
      headerStyle: {
        transform: [{translateY: interpolateOffset([0, -titleHeight])}],
      },
      titleStyle: {opacity: interpolateOffset([1, 0])},
      onTitleLayout: event => setTitleHeight(event.nativeEvent.layout.height),
      onScroll: Animated.event(
        [{nativeEvent: {contentOffset: {y: scrollOffset}}}],
        {useNativeDriver: true},
      ),
    };
  }, [scrollOffset, titleHeight]);
}

/**
 * A tab with a list and the ad strip. `title` scrolls away with the list, while
 * `toolbar` and `chips` stay. The list returns to its top when `scrollResetKey` changes.
 */
export function ListScreen({
  title,
  toolbar,
  chips,
  listHeader,
  emptyState,
  adCategory,
  scrollResetKey,
  renderItem,
  ...listProps
}) {
  const listRef = useRef(null);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const {headerStyle, titleStyle, onTitleLayout, onScroll} =
    useHeaderCollapse(scrollResetKey);
  const {clearance} = useTabBarLayout();
  const isKeyboardVisible = useIsKeyboardVisible();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  const renderRow = useCallback(
    ({item}) => <View style={styles.row}>{renderItem(item)}</View>,
    [renderItem],
  );

  return (
    <View
      style={[styles.screen, !isKeyboardVisible && {paddingBottom: clearance}]}>
      <Animated.View
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.header, headerStyle]}>
        <Header
          edgeContent={chips && <View style={styles.chips}>{chips}</View>}>
          <Animated.View onLayout={onTitleLayout} style={titleStyle}>
            {title}
          </Animated.View>
          {toolbar}
        </Header>
      </Animated.View>
      <View style={styles.screen}>
        <DeferredUpdates>
          <AnimatedFlashList
            drawDistance={DRAW_DISTANCE}
            ref={listRef}
            renderItem={renderRow}
            ListHeaderComponent={
              <View style={[contentColumn, {paddingTop: headerHeight}]}>
                {listHeader}
              </View>
            }
            ListEmptyComponent={<View style={styles.row}>{emptyState}</View>}
            maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onScroll={onScroll}
            {...listProps}
          />
        </DeferredUpdates>
      </View>
      <DeferredUpdates>
        {!isKeyboardVisible && <AdStrip category={adCategory} />}
      </DeferredUpdates>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  chips: {paddingTop: 14, paddingBottom: CARD_GAP},
  row: {...contentColumn, paddingHorizontal: GUTTER, paddingBottom: CARD_GAP},
});
