import {useEffect} from 'react';
import {useOpenLink} from '../../components/sharing/use_open_link';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';

/** Opens the link that launched the app, and each one that arrives later. */
export function useLinkNavigation() {
  const {links} = useServices();
  const {toastStore} = useStore();
  const openLink = useOpenLink();

  useEffect(() => {
    function openUrl(url) {
      if (url && !openLink(url)) {
        toastStore.showToast({message: t('sharing.link.broken')});
      }
    }
    links.getInitialUrl().then(openUrl);
    return links.subscribe(openUrl);
  }, [links, openLink, toastStore]);
}
