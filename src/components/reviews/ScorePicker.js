import React from 'react';
import {StyleSheet} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {MAX_SCORE} from '../../services/reviews/createOwnReviewService';
import {Chip, ChipGroup} from '../common/Chip';

const SCORES = Array.from({length: MAX_SCORE}, (_, index) => index + 1);

export function ScorePicker({selectedScore, onSelect}) {
  const {t} = useLocale();
  return (
    <ChipGroup>
      {SCORES.map(score => (
        <Chip
          key={score}
          label={String(score)}
          aria-label={t('reviews.outOfTen', {score})}
          isSelected={score === selectedScore}
          onPress={() => onSelect(score)}
          style={styles.score}
        />
      ))}
    </ChipGroup>
  );
}

// Five to a line.
const styles = StyleSheet.create({
  score: {flexGrow: 1, flexBasis: '17%', paddingHorizontal: 0},
});
