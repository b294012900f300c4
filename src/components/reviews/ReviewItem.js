import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {CARD_GAP} from '../../theme/metrics';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {IconTile} from '../common/IconTile';

const STATUS_BADGES = {
  queued: {icon: 'cloud-upload-outline', tone: 'warning'},
  pending: {icon: 'clock-outline', tone: 'warning'},
  approved: {icon: 'check', tone: 'success'},
  rejected: {icon: 'close', tone: 'error'},
};

/** Only the traveller's own review has a `status`. */
export function ReviewItem({review: {author, createdAt, score, text, status}}) {
  const {t, formatIsoTimeAsDate} = useLocale();
  return (
    <View accessible style={styles.review}>
      <View style={styles.heading}>
        <IconTile icon="account" size={36} isRound />
        <View style={styles.author}>
          <AppText variant="bodyStrong">
            {status ? t('reviews.own') : author || t('reviews.anonymous')}
          </AppText>
          <AppText variant="metadata" color="textMuted">
            {formatIsoTimeAsDate(createdAt)}
          </AppText>
        </View>
        <Badge icon="star" label={String(score)} tone="gold" />
      </View>
      {text !== '' && <AppText color="textSecondary">{text}</AppText>}
      {status && (
        <Badge
          label={t(`reviews.statuses.${status}`)}
          {...STATUS_BADGES[status]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  review: {gap: CARD_GAP, paddingVertical: 12},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 10},
  author: {flex: 1},
});
