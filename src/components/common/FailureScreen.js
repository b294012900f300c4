import React from 'react';
import {View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {createStylesHook} from '../../theme/useTheme';
import {EmptyState} from './EmptyState';

export function FailureScreen({onRetry}) {
  const {t} = useLocale();
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="alert-circle-outline"
        scene="canyon"
        message={t('errors.unexpected')}
        actionLabel={t('common.tryAgain')}
        onAction={onRetry}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, justifyContent: 'center', backgroundColor: colors.page},
}));
