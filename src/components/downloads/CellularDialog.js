import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServices, useServiceState} from '../../context/ServicesContext';
import {Dialog} from '../common/Dialog';

export function CellularDialog() {
  const {t} = useLocale();
  const {downloads} = useServices();
  const isVisible = useServiceState(
    'downloads',
    state => state.isCellularPromptVisible,
  );
  return (
    <Dialog
      isVisible={isVisible}
      icon="wifi-off"
      title={t('downloads.cellular.title')}
      message={t('downloads.cellular.message')}
      confirmLabel={t('downloads.cellular.allow')}
      cancelLabel={t('downloads.cellular.wait')}
      onConfirm={() => downloads.allowCellular()}
      onCancel={() => downloads.waitForWifi()}
    />
  );
}
