import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../context/LocaleContext';
import {CARD_GAP, contentColumn, GUTTER, radii} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/useTheme';
import {AppText} from './AppText';
import {FocusedStatusBar} from './FocusedStatusBar';
import {Gradient} from './Gradient';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

export function BackButton({variant = 'onHeader'}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

/** A subtitle that opens a choice, such as the town. */
export function HeaderSelector({icon, label, onPress}) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.selector}>
      <Icon name={icon} size={16} color="onDarkMuted" />
      <AppText
        variant="control"
        color="onDarkMuted"
        style={styles.selectorLabel}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={18} color="onDarkMuted" />
    </Touchable>
  );
}

/** `selector` goes under the whole row, so that a long town name has the full width. */
export function HeaderTitle({
  title,
  subtitle,
  selector,
  hasBackButton = false,
  actions,
}) {
  const styles = useStyles();
  return (
    <View style={!selector && styles.titleBlock}>
      <View style={styles.titleRow}>
        {hasBackButton && <BackButton />}
        <View style={styles.titles}>
          <AppText role="heading" variant="pageTitle" color="onDark">
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="control" color="onDarkMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {selector}
    </View>
  );
}

/** The rounded top edge of the page, drawn over the bottom of a header. */
export function PageEdge({children}) {
  const styles = useStyles();
  return (
    <View style={styles.pageEdge}>
      <View style={contentColumn}>{children}</View>
    </View>
  );
}

/** The teal gradient behind `children`, ending in the page's edge with `edgeContent` on it. */
export function Header({children, edgeContent}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{paddingTop: insets.top}}>
      <FocusedStatusBar />
      <Gradient startColor={colors.headerStart} endColor={colors.headerEnd} />
      <View style={styles.content}>{children}</View>
      <PageEdge>{edgeContent}</PageEdge>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {
    ...contentColumn,
    paddingHorizontal: GUTTER,
    paddingTop: CARD_GAP,
    paddingBottom: 4,
  },
  titleBlock: {paddingBottom: 10},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: 4,
  },
  titles: {flex: 1},
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    maxWidth: '100%',
    paddingBottom: 12,
  },
  selectorLabel: {flexShrink: 1},
  pageEdge: {
    minHeight: GUTTER,
    // Overlaps the gradient's last row of pixels, which would otherwise show as a line.
    marginBottom: -1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
}));
