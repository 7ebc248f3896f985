import {observer} from 'mobx-react';
import {useCallback, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/controls/app_text';
import {AnimationClock} from '../../components/garden/animation_clock';
import {
  GATHERING_COLUMN_COUNT,
  GatheringCreature,
} from '../../components/garden/gathering_creature';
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
  const insets = useSafeAreaInsets();
  const openNote = useOpenNote();
  const [query, setQuery] = useState('');
  const result = useStore().searchStore.findMatches(query);
  const status = query.trim() === '' ? null : describeResult(result);
  useAnnouncement(status);

  const renderMatch = useCallback(
    ({item}) => <GatheringCreature note={item} onPress={openNote} />,
    [openNote],
  );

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
        <AnimationClock>
          {/* FlashList 2.3 throws when its data shrinks in quick succession. */}
          <FlatList
            testID="search-matches"
            data={result.matches}
            keyExtractor={note => note.id}
            renderItem={renderMatch}
            numColumns={GATHERING_COLUMN_COUNT}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            initialNumToRender={4}
            maxToRenderPerBatch={2}
            windowSize={3}
            contentContainerStyle={{
              paddingHorizontal: SPACING.sm,
              paddingBottom: insets.bottom + SPACING.lg,
            }}
          />
        </AnimationClock>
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
