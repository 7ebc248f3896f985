import Link from 'lucide-react-native/icons/link';
import {observer} from 'mobx-react';
import {MAX_LIFETIME_DAYS} from '../../../domain/shared_gardens';
import {t} from '../../../i18n';
import {formatDateTime} from '../../../i18n/dates';
import {useServices, useStore} from '../../../stores/context';
import {AppText} from '../../controls/app_text';
import {Button} from '../../controls/button';
import {describeError} from '../../sharing/error_text';
import {GardenLinkActions} from '../../sharing/link_actions';
import {RequestError} from '../../sharing/request_error';
import {confirmDeletion} from '../../sharing/use_garden_actions';
import {useRequest} from '../../sharing/use_request';
import {Sheet} from '../sheet';

function OpenLink({garden}) {
  const {sharingStore} = useStore();
  const {dialogs} = useServices();
  const {isBusy, error, runRequest} = useRequest();

  async function stopAsking() {
    if (await confirmDeletion(dialogs, 'stopFamily')) {
      await runRequest(() => sharingStore.deleteFamilyGarden(garden.id));
    }
  }

  return (
    <>
      <GardenLinkActions gardenId={garden.id} />
      <AppText variant="caption" color="textMuted">
        {t('sharing.link.expires', {time: formatDateTime(garden.expiresAt)})}
      </AppText>
      <RequestError message={describeError(error)} />
      <Button
        label={t('sharing.family.stop')}
        variant="plain"
        isBusy={isBusy}
        onPress={stopAsking}
      />
    </>
  );
}

function NewLink({noteId}) {
  const {sharingStore} = useStore();
  const {isBusy, error, runRequest} = useRequest();
  return (
    <>
      <RequestError message={describeError(error)} />
      <Button
        label={t('sharing.link.create')}
        icon={Link}
        isBusy={isBusy}
        onPress={() =>
          runRequest(() => sharingStore.createFamilyGarden(noteId))
        }
      />
      <AppText variant="caption" color="textMuted">
        {t('sharing.family.lifetime', {dayCount: MAX_LIFETIME_DAYS})}
      </AppText>
    </>
  );
}

export const FamilyListSheet = observer(function FamilyListSheet({
  payload: {noteId},
}) {
  const {sharingStore} = useStore();
  const garden = sharingStore.getFamilyGarden(noteId);
  return (
    <Sheet title={t('sharing.family.ask')}>
      <AppText>{t('sharing.family.hint')}</AppText>
      {garden && sharingStore.canManage(garden) ? (
        <OpenLink garden={garden} />
      ) : (
        <NewLink noteId={noteId} />
      )}
    </Sheet>
  );
});
