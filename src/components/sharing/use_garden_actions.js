import {findExceededLimit} from '../../domain/notes';
import {CAPACITIES, listLargerTiers} from '../../domain/shared_gardens';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {useOpenNote} from '../../utils/use_open_note';
import {describeError} from './error_text';
import {formatResults} from './garden_text';

/** Resolves to whether the user confirms the `sharing.confirm` dialog `name`. */
export function confirmDeletion(dialogs, name) {
  return dialogs.askConfirmation({
    title: t(`sharing.confirm.${name}.title`),
    message: t(`sharing.confirm.${name}.message`),
    confirmLabel: t(`sharing.confirm.${name}.action`),
    isDestructive: true,
  });
}

/** Returns the MenuActions of `garden`, by group. Call it in an observer. */
export function useGardenActions(garden) {
  const {noteStore, sharingStore, toastStore} = useStore();
  const {dialogs, generateId} = useServices();
  const openNote = useOpenNote();
  const answers = sharingStore.listAnswers(garden.id);
  const canManage = sharingStore.canManage(garden);

  function showError(error) {
    toastStore.showToast({message: describeError(error)});
  }

  function buildEnlargeAction(capacity) {
    const count = CAPACITIES[capacity];
    const showSuccess = () =>
      toastStore.showToast({message: t('sharing.garden.enlarged', {count})});
    return {
      title: t('sharing.garden.enlarge', {count}),
      onPress: () =>
        sharingStore
          .enlargeGarden(garden.id, capacity)
          .then(showSuccess, showError),
    };
  }

  function buildDeleteAction(name, deleteGarden) {
    return {
      title: t(`sharing.garden.${name}`),
      isDestructive: true,
      async onPress() {
        if (await confirmDeletion(dialogs, name)) {
          await deleteGarden(garden.id).catch(showError);
        }
      },
    };
  }

  function keepResults() {
    const note = {
      id: generateId(),
      kind: 'text',
      title: garden.survey.question,
      body: formatResults(garden.survey, answers),
      items: [],
    };
    if (findExceededLimit(note)) {
      toastStore.showToast({message: t('sharing.results.tooLong')});
      return;
    }
    const keptNote = noteStore.activeNotes.find(
      ({title, body}) => title === note.title && body === note.body,
    );
    if (!keptNote) {
      sharingStore.addNote(note);
    }
    toastStore.showToast({
      message: t('sharing.saved'),
      actionLabel: t('sharing.openNote'),
      onAction: () => openNote((keptNote ?? note).id),
    });
  }

  return {
    enlargeActions: canManage
      ? listLargerTiers(garden.capacity).map(buildEnlargeAction)
      : [],
    keepActions:
      answers.length > 0
        ? [{title: t('sharing.results.keep'), onPress: keepResults}]
        : [],
    deleteAction: canManage
      ? buildDeleteAction('delete', sharingStore.deleteGarden)
      : buildDeleteAction(
          answers.length > 0 ? 'removeResults' : 'remove',
          sharingStore.removeGarden,
        ),
  };
}
