import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {FIXED_FONT_SCALE_LIMIT, useTheme} from '../../theme';
import {AppText} from '../controls/app_text';
import {Menu} from '../controls/menu';

/** The Garden tab's title: the garden's name, which opens a menu of them all. */
export const GardenSwitcher = observer(function GardenSwitcher() {
  const {decorStore, gardenStore} = useStore();
  const {navigate} = useNavigation();
  const {colors} = useTheme();
  const currentGardenId = gardenStore.currentGarden.id;
  const name = gardenStore.getGardenName(currentGardenId);

  const actions = [
    ...decorStore.listedGardens.map(({id}) => ({
      title: gardenStore.getGardenName(id),
      isSelected: id === currentGardenId,
      onPress: () => gardenStore.selectGarden(id),
    })),
    {title: t('decor.decorate'), onPress: () => decorStore.startPlacing()},
    {title: t('garden.guide.title'), onPress: () => navigate('FieldGuide')},
  ];

  return (
    <View style={styles.container}>
      <Menu
        label={t('decor.gardens.switcher', {name})}
        actions={actions}
        style={styles.trigger}>
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_FONT_SCALE_LIMIT}
          style={styles.name}>
          {name}
        </AppText>
        <View>
          <ChevronDown size={18} strokeWidth={3} color={colors.text} />
        </View>
      </Menu>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {maxWidth: '100%', alignSelf: 'flex-start'},
  trigger: {flexDirection: 'row', gap: 2},
  name: {flexShrink: 1},
});
