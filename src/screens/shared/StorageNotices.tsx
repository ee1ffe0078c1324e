import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionKey } from '../../../libs/common/models';
import { Notice } from '../../../libs/components/Notice';
import { useSave } from '../../../libs/providers/useSave';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  acknowledgeCorruption,
  selectStorageStatus,
} from '../../../libs/redux/storage';
import { useRetryLoad } from './useRetryLoad';

/** Tells the user about data that is unreadable, corrupt or from a newer version. Otherwise renders nothing. */
export function StorageNotices(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const retryLoad = useRetryLoad();
  const { unreadableKeys, corruptKeys, hasNewerSchemaVersion } =
    useAppSelector(selectStorageStatus);

  function formatCollections(keys: CollectionKey[]): string {
    const names = keys.map(key => t(`collection.${key}`));
    return names.length === 1
      ? names[0]
      : t('listOfMany', {
          others: names.slice(0, -1).join(', '),
          last: names.at(-1),
        });
  }

  if (hasNewerSchemaVersion) {
    return (
      <Notice
        icon="update"
        title={t('storageNotice.newerVersionTitle')}
        message={t('storageNotice.newerVersionMessage')}
      />
    );
  }
  return (
    <>
      {unreadableKeys.length > 0 && (
        <Notice
          icon="folder-alert-outline"
          title={t('storageNotice.unreadableTitle')}
          message={t('storageNotice.unreadableMessage', {
            collections: formatCollections(unreadableKeys),
          })}
          action={{ label: t('tryAgain'), onPress: retryLoad }}
        />
      )}
      {corruptKeys.length > 0 && (
        <Notice
          icon="file-alert-outline"
          title={t('storageNotice.corruptTitle')}
          message={t('storageNotice.corruptMessage', {
            collections: formatCollections(corruptKeys),
          })}
          action={{
            label: t('storageNotice.acknowledge'),
            onPress: () => save(acknowledgeCorruption()),
          }}
        />
      )}
    </>
  );
}
