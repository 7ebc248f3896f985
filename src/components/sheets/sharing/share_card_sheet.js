import Link from 'lucide-react-native/icons/link';
import {useState} from 'react';
import {getNoteLabel} from '../../../domain/notes';
import {buildCard} from '../../../domain/shared_content';
import {MAX_LIFETIME_DAYS} from '../../../domain/shared_gardens';
import {t} from '../../../i18n';
import {useStore} from '../../../stores/context';
import {AppText} from '../../controls/app_text';
import {Button} from '../../controls/button';
import {NoteCard} from '../../sharing/creature_card';
import {describeError} from '../../sharing/error_text';
import {LinkActions} from '../../sharing/link_actions';
import {RequestError} from '../../sharing/request_error';
import {useRequest} from '../../sharing/use_request';
import {Sheet} from '../sheet';

const PREVIEW_LINE_COUNT = 3;

function CardLink({card}) {
  const {sharingStore} = useStore();
  const {isBusy, error, runRequest} = useRequest();
  const [url, setUrl] = useState(null);

  async function createLink() {
    setUrl(await sharingStore.createCard(card));
  }

  return (
    <>
      {!url && <NoteCard {...card} numberOfLines={PREVIEW_LINE_COUNT} />}
      <AppText variant="caption" color="textMuted">
        {t('sharing.card.hint', {dayCount: MAX_LIFETIME_DAYS})}
      </AppText>
      <RequestError message={describeError(error, 'card')} />
      {url ? (
        <LinkActions url={url} />
      ) : (
        <Button
          label={t('sharing.link.create')}
          icon={Link}
          isBusy={isBusy}
          onPress={() => runRequest(createLink)}
        />
      )}
    </>
  );
}

/** Nothing is uploaded until the user, having seen the card, asks for a link. */
export function ShareCardSheet({payload: {noteId}}) {
  const {noteStore} = useStore();
  const [card] = useState(() => buildCard(noteStore.getNote(noteId)));
  return (
    <Sheet title={t('sharing.card.share')}>
      {getNoteLabel(card.note) === '' ? (
        <AppText color="textMuted">{t('sharing.card.blank')}</AppText>
      ) : (
        <CardLink card={card} />
      )}
    </Sheet>
  );
}
