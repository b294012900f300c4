import React, {useEffect, useState} from 'react';
import {Dialog} from '../components/common/Dialog';
import {Group} from '../components/common/Section';
import {StackScreen} from '../components/common/StackScreen';
import {
  DOWNLOAD_ICONS,
  DownloadCard,
} from '../components/downloads/DownloadCard';
import {DownloadsOverview} from '../components/downloads/DownloadsOverview';
import {ManifestNotice} from '../components/downloads/ManifestNotice';
import {useLocale} from '../context/LocaleContext';
import {useServices} from '../context/ServicesContext';
import {REGION_IDS} from '../services/downloads/itemIds';

export function DownloadsScreen() {
  const {t} = useLocale();
  const {downloads} = useServices();
  // The item stays set while the dialog fades out, so that its text does not change.
  const [deletion, setDeletion] = useState({
    itemId: 'guide',
    isConfirming: false,
  });
  const closeDialog = () => setDeletion({...deletion, isConfirming: false});

  useEffect(() => {
    downloads.refreshManifest();
  }, [downloads]);

  function deleteItem() {
    closeDialog();
    downloads.deleteItem(deletion.itemId);
  }

  const renderItem = itemId => (
    <DownloadCard
      key={itemId}
      itemIds={[itemId]}
      icon={DOWNLOAD_ICONS[itemId]}
      title={t(`downloads.items.${itemId}`)}
      description={t(`downloads.descriptions.${itemId}`)}
      onDelete={() => setDeletion({itemId, isConfirming: true})}
    />
  );

  return (
    <StackScreen
      title={t('downloads.title')}
      subtitle={t('downloads.subtitle')}>
      <ManifestNotice />
      <DownloadsOverview />
      <Group label={t('downloads.guideGroup')}>{renderItem('guide')}</Group>
      <Group label={t('downloads.mapsGroup')}>
        {REGION_IDS.map(renderItem)}
      </Group>
      <Dialog
        isVisible={deletion.isConfirming}
        icon="trash-can-outline"
        title={t('downloads.deleteTitle', {
          item: t(`downloads.items.${deletion.itemId}`),
        })}
        message={t('downloads.deleteMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        isDestructive
        onConfirm={deleteItem}
        onCancel={closeDialog}
      />
    </StackScreen>
  );
}
