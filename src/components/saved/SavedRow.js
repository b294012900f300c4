import React, {memo, useRef} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';
import {PlaceSummary} from '../places/PlaceRow';

const SWIPE_DELETE_DISTANCE = 80;

function DeleteBackground() {
  return (
    <View aria-hidden style={useStyles().deleteBackground}>
      <Icon name="trash-can-outline" size={26} color="onError" />
    </View>
  );
}

const renderDeleteBackground = () => <DeleteBackground />;

/** A favourite, or a note when `item` has text. A swipe deletes it, and so does its button. */
export const SavedRow = memo(function SavedRow({item, onOpen, onDelete}) {
  const styles = useStyles();
  const {t, getLocalized, formatIsoTimeAsDate} = useLocale();
  const listedPlace = useServiceState('guide', guide =>
    guide.placesById.get(item.placeId),
  );
  const isUnlisted =
    useServiceState('guide', guide => guide.status === 'ready') && !listedPlace;
  const place = listedPlace ?? item.place;
  const isNote = item.text !== undefined;
  const swipeableRef = useRef(null);
  // Letting go after a swipe must not also count as a press.
  const isSwipingRef = useRef(false);

  async function deleteItem() {
    if (!(await onDelete(item))) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteBackground}
      rightThreshold={SWIPE_DELETE_DISTANCE}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={deleteItem}
      containerStyle={styles.swipeable}>
      <Card
        testID={isNote ? 'note-row' : 'favourite-row'}
        style={[styles.card, isNote && styles.noteCard]}>
        <Touchable
          onPress={() => !isSwipingRef.current && onOpen(place)}
          style={styles.content}>
          <PlaceSummary place={place}>
            {isUnlisted && (
              <AppText variant="metadataStrong" color="warning">
                {t('saved.unlisted')}
              </AppText>
            )}
          </PlaceSummary>
          {isNote && <AppText numberOfLines={4}>{item.text}</AppText>}
        </Touchable>
        <View style={styles.footer}>
          <AppText variant="metadata" color="textMuted" style={styles.date}>
            {t(isNote ? 'saved.editedOn' : 'saved.savedOn', {
              date: formatIsoTimeAsDate(item.updatedAt ?? item.createdAt),
            })}
          </AppText>
          <IconButton
            icon="trash-can-outline"
            label={t(
              isNote ? 'saved.deleteNoteLabel' : 'saved.deleteFavouriteLabel',
              {place: getLocalized(place, 'name')},
            )}
            onPress={deleteItem}
          />
        </View>
      </Card>
    </Swipeable>
  );
});

const useStyles = createStylesHook(colors => ({
  swipeable: {borderRadius: radii.card},
  card: {padding: 0},
  noteCard: {backgroundColor: colors.noteTint},
  content: {gap: 10, padding: 10},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  date: {flex: 1},
  deleteBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    paddingRight: 24,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
