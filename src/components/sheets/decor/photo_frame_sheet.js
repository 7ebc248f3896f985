import ImagePlus from 'lucide-react-native/icons/image-plus';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {PHOTO_FRAME_ITEM_ID} from '../../../domain/decor_items';
import {t} from '../../../i18n';
import {useStore} from '../../../stores/context';
import {RADIUS, SPACING} from '../../../theme';
import {ART_COLORS} from '../../../theme/colors';
import {AppText} from '../../controls/app_text';
import {Button} from '../../controls/button';
import {FieldError} from '../../controls/text_field';
import {GrassBackdrop} from '../../decor/grass_backdrop';
import {getItemName} from '../../decor/placement_text';
import {usePhotoSource} from '../../decor/use_photo_source';
import {PhotoFrameSprite} from '../../sprites/photo_frame_sprite';
import {Sheet} from '../sheet';

const PHOTO_HEIGHT_RATIO = 0.32;

function LargePhoto({uri}) {
  const height = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  return uri ? (
    <View aria-hidden style={[styles.frame, {height}]}>
      <Image
        source={{uri}}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        style={styles.photo}
      />
    </View>
  ) : (
    <GrassBackdrop style={{height}}>
      <PhotoFrameSprite size={0.8 * height} photoUri={null} />
    </GrassBackdrop>
  );
}

export const PhotoFrameSheet = observer(function PhotoFrameSheet({
  payload: {placementId},
}) {
  const {decorStore, gardenStore} = useStore();
  const photoUri = gardenStore.placements.get(placementId)?.photoUri;
  const {uri, isMissing} = usePhotoSource(photoUri);
  const [pickerStatus, setPickerStatus] = useState('idle');

  async function choosePhoto() {
    setPickerStatus('open');
    setPickerStatus(await decorStore.choosePhoto(placementId));
  }

  return (
    <Sheet title={getItemName(PHOTO_FRAME_ITEM_ID)}>
      <LargePhoto uri={uri} />
      <View style={styles.controls}>
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {t(isMissing ? 'decor.frames.missing' : 'decor.frames.footer')}
        </AppText>
        <FieldError
          message={pickerStatus === 'failed' && t('decor.frames.error')}
        />
        <Button
          label={t(uri ? 'decor.frames.change' : 'decor.frames.choose')}
          icon={ImagePlus}
          isBusy={pickerStatus === 'open'}
          onPress={choosePhoto}
        />
        {photoUri ? (
          <Button
            label={t('decor.frames.remove')}
            variant="plain"
            onPress={() => decorStore.setPhoto(placementId, null)}
          />
        ) : null}
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  frame: {
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 3,
    borderColor: ART_COLORS.outline,
    backgroundColor: ART_COLORS.wood,
  },
  photo: {
    flex: 1,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: ART_COLORS.outline,
    backgroundColor: ART_COLORS.label,
  },
  controls: {gap: SPACING.sm},
  caption: {textAlign: 'center'},
});
