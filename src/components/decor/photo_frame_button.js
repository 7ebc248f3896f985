import {observer} from 'mobx-react';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {Touchable} from '../controls/touchable';
import {showSheet} from '../sheets/show_sheet';
import {PlacementSprite} from './placement_sprite';

/** A frame that opens the sheet in which its photo is shown and chosen. */
export const PhotoFrameButton = observer(function PhotoFrameButton({
  frame,
  size,
  style,
}) {
  const name = useStore().gardenStore.getGardenName(frame.gardenId);
  return (
    <Touchable
      aria-label={t(
        frame.photoUri ? 'decor.frames.filled' : 'decor.frames.empty',
        {name},
      )}
      style={style}
      onPress={() => {
        showSheet('PhotoFrame', {placementId: frame.id});
      }}>
      <PlacementSprite placement={frame} size={size} />
    </Touchable>
  );
});
