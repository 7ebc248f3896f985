import ImagePlus from 'lucide-react-native/icons/image-plus';
import {observer} from 'mobx-react';
import {FlatList, StyleSheet} from 'react-native';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {GrassBackdrop} from '../../components/decor/grass_backdrop';
import {PhotoFrameButton} from '../../components/decor/photo_frame_button';
import {useApplyItem} from '../../components/decor/use_apply_item';
import {PHOTO_FRAME_ITEM_ID} from '../../domain/decor_items';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';

function renderFrame({item: frame}) {
  return (
    <GrassBackdrop>
      <PhotoFrameButton frame={frame} size={96} />
    </GrassBackdrop>
  );
}

export const PhotoFramesSection = observer(function PhotoFramesSection() {
  const {photoFrames} = useStore().decorStore;
  const applyItem = useApplyItem();
  const hasFrames = photoFrames.length > 0;
  return (
    <Section
      title={t('decor.frames.title')}
      footer={hasFrames && t('decor.frames.hint')}>
      {hasFrames && (
        <FlatList
          horizontal
          data={photoFrames}
          renderItem={renderFrame}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.frames}
        />
      )}
      <Row
        title={t('decor.frames.add')}
        subtitle={!hasFrames && t('decor.frames.addHint')}
        icon={ImagePlus}
        hasChevron
        onPress={() => applyItem(PHOTO_FRAME_ITEM_ID)}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  frames: {gap: SPACING.sm, padding: SPACING.lg, paddingBottom: 0},
});
