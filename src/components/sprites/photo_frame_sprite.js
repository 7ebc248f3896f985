import {memo, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Canvas, TILE_UNIT_COUNT} from './drawing/canvas';
import {FILLS} from './drawing/fills';
import {
  drawEasel,
  drawEmptyPhotoFrame,
  drawFrameTrim,
  getPhotoWindow,
} from './items/photo_frame';

function getPhotoLayout(size, rotation) {
  const {x, y, width, height} = getPhotoWindow(rotation);
  const scale = size / TILE_UNIT_COUNT;
  return {
    left: size / 2 + x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

/** Shows the placeholder picture if `photoUri` is null or fails to load. */
export const PhotoFrameSprite = memo(function PhotoFrameSprite({
  size,
  photoUri,
  rotation = 0,
}) {
  const [failedUri, setFailedUri] = useState(null);
  if (!photoUri || photoUri === failedUri) {
    return <Canvas size={size} drawing={drawEmptyPhotoFrame(rotation)} />;
  }
  return (
    <View style={{width: size, height: size}} aria-hidden>
      <Canvas size={size} drawing={drawEasel(rotation)} />
      <Image
        source={{uri: photoUri}}
        resizeMode="cover"
        accessibilityIgnoresInvertColors
        onError={() => setFailedUri(photoUri)}
        style={[styles.photo, getPhotoLayout(size, rotation)]}
      />
      <View style={StyleSheet.absoluteFill}>
        <Canvas size={size} drawing={drawFrameTrim(rotation)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  photo: {position: 'absolute', backgroundColor: FILLS.cream},
});
