import {useNavigation} from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';

export const NotesSection = observer(function NotesSection() {
  const navigation = useNavigation();
  const {noteStore, stapleStore} = useStore();
  const stapleCount = stapleStore.staples.size;
  const trashedCount = noteStore.trashedNotes.length;
  return (
    <Section title={t('editor.settingsTitle')}>
      <Row
        icon={ShoppingBasket}
        title={t('editor.staples.title')}
        subtitle={
          stapleCount > 0 && t('editor.list.itemCount', {count: stapleCount})
        }
        hasChevron
        onPress={() => navigation.navigate('Staples')}
      />
      <Row
        icon={TrashIcon}
        title={t('editor.trash.title')}
        subtitle={
          trashedCount > 0 && t('editor.trash.noteCount', {count: trashedCount})
        }
        hasChevron
        onPress={() => navigation.navigate('Trash')}
      />
    </Section>
  );
});
