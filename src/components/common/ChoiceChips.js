import React, {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {CARD_GAP, GUTTER} from '../../theme/metrics';
import {Chip} from './Chip';

// Leaves the end of the previous chip in view, to show that the line scrolls.
const SCROLL_MARGIN = 72;

/** One chip for each `{id, label, icon}` in `options`, on a line that scrolls to the selected one. */
export function ChoiceChips({options, selectedId, onSelect}) {
  const scrollViewRef = useRef(null);
  const offsetsByIdRef = useRef({});
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const offset = offsetsByIdRef.current[selectedId];
    if (offset !== undefined) {
      scrollViewRef.current.scrollTo({
        x: Math.max(0, offset - SCROLL_MARGIN),
        animated: !isMotionReduced,
      });
    }
  }, [selectedId, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}>
      {options.map(({id, label, icon}) => (
        <Chip
          key={id}
          label={label}
          icon={icon}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          onLayout={({nativeEvent}) =>
            (offsetsByIdRef.current[id] = nativeEvent.layout.x)
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {gap: CARD_GAP, paddingHorizontal: GUTTER},
});
