import React from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP} from '../../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconTile} from './IconTile';

/** A step with an icon, a status and its controls, which move to their own line when space is short. */
export function TaskCard({
  icon,
  title,
  description,
  status,
  statusColor = 'textMuted',
  controls,
  children,
  testID,
}) {
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            {description && (
              <AppText variant="metadata" color="textSecondary">
                {description}
              </AppText>
            )}
            <AppText variant="metadata" color={statusColor}>
              {status}
            </AppText>
          </View>
        </View>
        <View style={styles.controls}>{controls}</View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, padding: 12},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: CARD_GAP,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '62%',

    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: {flex: 1},
  controls: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
