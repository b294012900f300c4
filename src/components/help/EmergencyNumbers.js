import React from 'react';
import {View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {CARD_GAP} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';

const GENERAL_NUMBER = '112';
const SERVICES = [
  {id: 'police', number: '122', icon: 'police-badge'},
  {id: 'fire', number: '123', icon: 'fire'},
  {id: 'ambulance', number: '124', icon: 'ambulance'},
];

export function EmergencyNumbers() {
  const styles = useStyles();
  const {t} = useLocale();
  const openUrl = useOpenUrl();
  const getCallProps = (id, number) => ({
    'aria-label': t('help.callLabel', {
      number,
      service: t(`help.services.${id}`),
    }),
    onPress: () => openUrl(`tel:${number}`),
  });

  return (
    <View style={styles.numbers}>
      <Card {...getCallProps('general', GENERAL_NUMBER)} style={styles.general}>
        <View style={styles.generalTexts}>
          <AppText variant="pageTitle" color="onError">
            {GENERAL_NUMBER}
          </AppText>
          <AppText variant="bodyStrong" color="onError">
            {t('help.services.general')}
          </AppText>
        </View>
        <Icon name="phone" size={32} color="onError" />
      </Card>
      {SERVICES.map(({id, number, icon}) => (
        <Card key={id} {...getCallProps(id, number)} style={styles.service}>
          <Icon name={icon} size={24} color="error" />
          <AppText variant="figure">{number}</AppText>
          <AppText variant="metadata" color="textSecondary">
            {t(`help.services.${id}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  numbers: {flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP},
  general: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 20,
    backgroundColor: colors.error,
  },
  generalTexts: {flex: 1},
  service: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 10,
  },
}));
