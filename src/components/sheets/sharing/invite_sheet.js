import {t} from '../../../i18n';
import {AppText} from '../../controls/app_text';
import {GardenLinkActions} from '../../sharing/link_actions';
import {Sheet} from '../sheet';

export function InviteSheet({payload: {gardenId}}) {
  return (
    <Sheet title={t('sharing.invite.title')}>
      <AppText color="textMuted">{t('sharing.invite.hint')}</AppText>
      <GardenLinkActions gardenId={gardenId} />
    </Sheet>
  );
}
