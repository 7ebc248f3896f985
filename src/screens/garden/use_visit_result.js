import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {getNoteName} from '../../components/cells/note_labels';
import {GROWTH_DURATION_MS} from '../../components/garden/growing_creature';
import {scrollToTile} from '../../components/garden/map_camera';
import {isActiveNote} from '../../domain/notes';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';

/**
 * Shows the new egg or the growth that the last visit to the editor produced.
 * Returns `{noteId, previousStage}` while a growth animation should play.
 */
export function useVisitResult(camera) {
  const store = useStore();
  const {haptics} = useServices();
  const isFocused = useIsFocused();
  const [growth, setGrowth] = useState(null);
  const {lastVisit} = store.noteStore;

  useEffect(() => {
    if (!isFocused || !lastVisit) {
      return;
    }
    const {gardenStore, noteStore, toastStore} = store;
    noteStore.clearLastVisit();
    const note = noteStore.getNote(lastVisit.noteId);
    if (!isActiveNote(note)) {
      return;
    }
    const garden = gardenStore.currentGarden;
    const hasGrown = note.stage !== lastVisit.previousStage;
    if ((lastVisit.isNew || hasGrown) && note.gardenId === garden.id) {
      scrollToTile(camera, garden, note);
    }
    if (hasGrown) {
      const hasHatched = lastVisit.previousStage === 'egg';
      setGrowth(lastVisit);
      haptics.playTick();
      toastStore.showToast({
        message: t(hasHatched ? 'garden.hatched' : 'garden.grew', {
          name: getNoteName(note),
        }),
      });
    }
  }, [camera, haptics, isFocused, lastVisit, store]);

  useEffect(() => {
    if (!growth) {
      return undefined;
    }
    const timer = setTimeout(() => setGrowth(null), GROWTH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [growth]);

  return growth;
}
