import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/controls/app_text';
import {Button} from '../../components/controls/button';
import {Chip} from '../../components/controls/chip';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {TextField} from '../../components/controls/text_field';
import {useDiscardGuard} from '../../components/controls/use_discard_guard';
import {ChipGroup} from '../../components/reminders/form_parts';
import {PermissionBanner} from '../../components/reminders/permission_banner';
import {PositionField} from '../../components/reminders/position_field';
import {formatCoordinates} from '../../domain/coordinates';
import {parseLocationText} from '../../domain/location_text';
import {
  DEFAULT_RADIUS_M,
  findLabelError,
  MAX_ACTIVE_PLACE_COUNT,
  MAX_PLACE_LABEL_LENGTH,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
} from '../../domain/places';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {SPACING} from '../../theme';

const RADIUS_OPTIONS = [MIN_RADIUS_M, DEFAULT_RADIUS_M, 300, MAX_RADIUS_M];

function RadiusField({value, onChange}) {
  const label = t('reminders.place.radius');
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <ChipGroup aria-label={label}>
        {RADIUS_OPTIONS.map(radius => (
          <Chip
            key={radius}
            role="radio"
            label={t('reminders.place.radiusValue', {radius})}
            isSelected={radius === value}
            style={styles.radius}
            onPress={() => onChange(radius)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

function buildInitialValues(place) {
  return place
    ? {...place, text: formatCoordinates(place)}
    : {label: '', text: '', radiusM: DEFAULT_RADIUS_M};
}

/** Edits the place `placeId`, or creates a place for the note `noteId`. */
export function PlaceEditorScreen({route}) {
  const {noteId, placeId, usesCurrentLocation} = route.params;
  const {placeStore, toastStore} = useStore();
  const {dialogs} = useServices();
  const [initialValues] = useState(() =>
    buildInitialValues(placeId && placeStore.places.get(placeId)),
  );
  const [label, setLabel] = useState(initialValues.label);
  const [radiusM, setRadiusM] = useState(initialValues.radiusM);
  const [{text, isCurrentLocation}, setPositionInput] = useState({
    text: initialValues.text,
  });
  const [showsErrors, setShowsErrors] = useState(false);
  const isSavedRef = useRef(false);

  const {
    position,
    error: positionError,
    label: linkLabel,
  } = parseLocationText(text);
  const finalLabel = label.trim() || (linkLabel ?? '');
  const labelError = findLabelError(finalLabel);
  const hasTypedText =
    label !== initialValues.label ||
    (text !== initialValues.text && !isCurrentLocation);

  const finishEditing = useDiscardGuard(hasTypedText);

  function savePlace() {
    setShowsErrors(true);
    if (labelError || positionError || isSavedRef.current) {
      return;
    }
    isSavedRef.current = true;
    const savedId = placeStore.savePlace({
      id: placeId,
      label: finalLabel,
      ...position,
      radiusM,
      isCurrentLocation,
    });
    if (noteId && !placeStore.assignPlace(noteId, savedId)) {
      toastStore.showToast({
        message: t('reminders.place.limit', {limit: MAX_ACTIVE_PLACE_COUNT}),
      });
    }
    finishEditing();
  }

  async function deletePlace() {
    const count = placeStore.countNotes(placeId);
    const isConfirmed = await dialogs.askConfirmation({
      title: t('reminders.place.deleteTitle', {label: initialValues.label}),
      message:
        count > 0 ? t('reminders.place.deleteMessage', {count}) : undefined,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      placeStore.removePlace(placeId);
      finishEditing();
    }
  }

  function describeError(errorName) {
    return (
      showsErrors &&
      errorName &&
      t(`reminders.place.errors.${errorName}`, {limit: MAX_PLACE_LABEL_LENGTH})
    );
  }

  return (
    <ScrollScreen>
      <PermissionBanner name="location" />
      <TextField
        label={t('reminders.place.label')}
        initialText={initialValues.label}
        placeholder={linkLabel ?? t('reminders.place.labelPlaceholder')}
        returnKeyType="done"
        error={describeError(labelError)}
        onChangeText={setLabel}
      />
      <PositionField
        text={text}
        position={position}
        error={describeError(positionError)}
        locatesOnMount={usesCurrentLocation}
        onChange={setPositionInput}
      />
      <RadiusField value={radiusM} onChange={setRadiusM} />
      <Button label={t('common.save')} onPress={savePlace} />
      {placeId && (
        <Button
          label={t('reminders.place.delete')}
          variant="danger"
          onPress={deletePlace}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  radius: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});
