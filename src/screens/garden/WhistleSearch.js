import {observer} from 'mobx-react';
import {useDeferredValue, useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/controls/app_text';
import {Gathering} from '../../components/garden/gathering';
import {useGrassColors} from '../../components/garden/use_grass';
import {SearchHeader} from '../../components/header/search_header';
import {KeyboardSpacer} from '../../components/keyboard/keyboard_spacer';
import {WhistleSprite} from '../../components/sprites/whistle_icon';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {createStylesHook, RADIUS, SPACING} from '../../theme';
import {useAnnouncement} from '../../utils/use_announcement';
import {useOpenNote} from '../../utils/use_open_note';

function describeResult({matches, hasMore, isComplete}) {
  if (!isComplete) {
    return t('garden.search.searching');
  }
  if (matches.length === 0) {
    return t('garden.search.noMatch');
  }
  const count = matches.length;
  return t(hasMore ? 'garden.search.hasMore' : 'garden.search.count', {count});
}

export const WhistleSearchScreen = observer(function WhistleSearchScreen() {
  const styles = useStyles();
  const grass = useGrassColors();
  const openNote = useOpenNote();
  const [query, setQuery] = useState('');
  // The next keystroke interrupts the drawing of the previous one's matches.
  const deferredQuery = useDeferredValue(query);
  const result = useStore().searchStore.findMatches(deferredQuery);
  const status = deferredQuery.trim() === '' ? null : describeResult(result);
  useAnnouncement(status);

  return (
    <View style={[styles.screen, {backgroundColor: grass.base}]}>
      <SearchHeader hasQuery={query !== ''} onChangeQuery={setQuery} />
      <View style={styles.status}>
        <AppText variant="label" role="status" style={styles.statusText}>
          {status ?? t('garden.search.hint')}
        </AppText>
      </View>
      {result.matches.length === 0 ? (
        <View style={styles.whistle}>
          <WhistleSprite size={120} />
        </View>
      ) : (
        <Gathering notes={result.matches} onPressNote={openNote} />
      )}
      <KeyboardSpacer />
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1},
  status: {
    alignSelf: 'center',
    margin: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.paper,
  },
  statusText: {textAlign: 'center'},
  whistle: {alignItems: 'center', paddingTop: SPACING.xxl},
}));
