import {t} from '../../../i18n';
import {LinkField} from '../../sharing/link_field';
import {Sheet} from '../sheet';

export function PasteLinkSheet() {
  return (
    <Sheet title={t('sharing.link.paste')} closeLabel={t('common.cancel')}>
      <LinkField />
    </Sheet>
  );
}
