import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/controls/app_text';
import {Button} from '../../components/controls/button';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {NoteCard} from '../../components/sharing/creature_card';
import {LinkStatus} from '../../components/sharing/link_status';
import {useLoadedValue} from '../../components/sharing/use_request';
import {isActiveNote} from '../../domain/notes';
import {t} from '../../i18n';
import {formatDateTime} from '../../i18n/dates';
import {useStore} from '../../stores/context';
import {useOpenNote} from '../../utils/use_open_note';

export const ShareCardScreen = observer(function ShareCardScreen({route}) {
  const {cardId} = route.params;
  const {noteStore, sharingStore, toastStore} = useStore();
  const openNote = useOpenNote();
  const {
    value: card,
    error,
    retryLoading,
  } = useLoadedValue(
    sharingStore.fetchCard,
    sharingStore.receivedLinks.get(cardId),
  );

  function saveCard() {
    sharingStore.saveCard(card);
    toastStore.showToast({message: t('sharing.saved')});
  }

  if (!card) {
    return <LinkStatus kind="card" error={error} onRetry={retryLoading} />;
  }
  return (
    <ScrollScreen>
      <NoteCard note={card.note} appearance={card.appearance} />
      {isActiveNote(noteStore.getSettledNote(cardId)) ? (
        <Button
          label={t('sharing.openNote')}
          variant="secondary"
          onPress={() => openNote(cardId)}
        />
      ) : (
        <Button label={t('sharing.card.save')} onPress={saveCard} />
      )}
      <AppText variant="caption" color="textMuted" style={styles.expiry}>
        {t('sharing.link.expires', {time: formatDateTime(card.expiresAt)})}
      </AppText>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({expiry: {textAlign: 'center'}});
