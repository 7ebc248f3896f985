import BookOpen from 'lucide-react-native/icons/book-open';
import {IconButton} from '../../components/controls/icon_button';
import {t} from '../../i18n';
import {AllNotesScreen} from './AllNotes';
import {FieldGuideScreen} from './FieldGuide';
import {WhistleSearchScreen} from './WhistleSearch';

export const GARDEN_ROUTES = [
  {
    name: 'WhistleSearch',
    component: WhistleSearchScreen,
    options: {headerShown: false, animation: 'fade', animationDuration: 150},
    // With no header, the storage banner would lie under the status bar.
    layout: ({children}) => children,
  },
  {
    name: 'AllNotes',
    component: AllNotesScreen,
    options: ({navigation}) => ({
      title: t('garden.allNotes'),
      headerRight: () => (
        <IconButton
          icon={BookOpen}
          label={t('garden.guide.title')}
          onPress={() => navigation.navigate('FieldGuide')}
        />
      ),
    }),
  },
  {
    name: 'FieldGuide',
    component: FieldGuideScreen,
    options: () => ({title: t('garden.guide.title')}),
  },
];
