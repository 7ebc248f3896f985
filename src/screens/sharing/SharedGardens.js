import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Section} from '../../components/cells/section';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/controls/empty_state';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {GardenRow} from '../../components/sharing/garden_row';
import {useOpenLink} from '../../components/sharing/use_open_link';
import {showSheet} from '../../components/sheets/show_sheet';
import {CreatureSprite} from '../../components/sprites/creature_sprite';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {SPACING} from '../../theme';

const PICTURE_APPEARANCES = ['fox', 'chick', 'rabbit'].map(species => ({
  species,
  stage: 'grown',
  palette: 0,
  outfitId: null,
}));

function GatheringPicture() {
  return (
    <View style={styles.picture}>
      {PICTURE_APPEARANCES.map(appearance => (
        <CreatureSprite
          key={appearance.species}
          appearance={appearance}
          size={80}
        />
      ))}
    </View>
  );
}

const GardenSection = observer(function GardenSection({navigation, role}) {
  const gardens = useStore().sharingStore.sortedGardens.filter(
    garden => garden.role === role,
  );
  return gardens.length === 0 ? null : (
    <Section title={t(`sharing.tab.${role}`)}>
      {gardens.map(garden => (
        <GardenRow
          key={garden.id}
          garden={garden}
          onPress={() =>
            navigation.navigate('SharedGarden', {gardenId: garden.id})
          }
        />
      ))}
    </Section>
  );
});

export const SharedGardensScreen = observer(function SharedGardensScreen({
  navigation,
}) {
  const {sharingStore} = useStore();
  const {clipboard} = useServices();
  const openLink = useOpenLink();

  useLayoutEffect(() => {
    navigation.setOptions({headerTitle: t('sharing.tab.title')});
  }, [navigation]);

  // The user may refuse access to the clipboard; the field works without it.
  async function pasteLink() {
    if (!openLink(await clipboard.getText().catch(() => ''))) {
      showSheet('pasteLink');
    }
  }

  return (
    <ScrollScreen>
      {sharingStore.sharedGardens.size === 0 && (
        <EmptyState
          picture={<GatheringPicture />}
          title={t('sharing.tab.emptyTitle')}
          message={t('sharing.tab.emptyMessage')}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('sharing.create.title')}
          icon={Plus}
          onPress={() => navigation.navigate('CreateSharedGarden')}
        />
        <Button
          label={t('sharing.link.paste')}
          icon={ClipboardPaste}
          variant="secondary"
          onPress={pasteLink}
        />
      </View>
      <GardenSection navigation={navigation} role="creator" />
      <GardenSection navigation={navigation} role="invitee" />
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  picture: {flexDirection: 'row'},
  buttons: {gap: SPACING.sm},
});
