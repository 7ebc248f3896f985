import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import {observer} from 'mobx-react';
import {useSheetRef} from 'react-native-actions-sheet';
import {MAX_ACTIVE_PLACE_COUNT} from '../../../domain/places';
import {PLACE_PERMISSIONS} from '../../../domain/schedule';
import {t} from '../../../i18n';
import {useStore} from '../../../stores/context';
import {Row} from '../../cells/row';
import {Section} from '../../cells/section';
import {Button} from '../../controls/button';
import {IconButton} from '../../controls/icon_button';
import {InlineBanner} from '../../controls/banner';
import {PermissionBanner} from '../../reminders/permission_banner';
import {Sheet} from '../sheet';

const PlaceRow = observer(function PlaceRow({place, noteId, onSelect, onEdit}) {
  const {noteStore, placeStore} = useStore();
  const isSelected = noteStore.getNote(noteId)?.placeId === place.id;
  const count = placeStore.countNotes(place.id);
  const details = [
    t('reminders.place.radiusValue', {radius: place.radiusM}),
    count > 0 && t('reminders.noteCount', {count}),
  ].filter(Boolean);
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      aria-label={[place.label, ...details].join(', ')}
      icon={isSelected ? CircleCheck : MapPin}
      title={place.label}
      subtitle={details.join(' · ')}
      disabled={!placeStore.canUsePlace(place.id, noteId)}
      trailing={
        <IconButton
          icon={Pencil}
          size={20}
          color="textMuted"
          label={t('reminders.place.edit', {label: place.label})}
          onPress={onEdit}
        />
      }
      onPress={onSelect}
    />
  );
});

export const PlaceSheet = observer(function PlaceSheet({payload: {noteId}}) {
  const {noteStore, placeStore, reminderStore} = useStore();
  const navigation = useNavigation();
  const sheetRef = useSheetRef();
  const isFull = !placeStore.hasFreeRegion(noteId);
  const closeSheet = () => sheetRef.current?.hide();

  async function requestPermissions() {
    return (
      (await reminderStore.requestPermission('location')) &&
      reminderStore.requestPermission('notifications')
    );
  }

  function openPlaceEditor(params) {
    closeSheet();
    navigation.navigate('PlaceEditor', params);
  }

  async function createPlace(usesCurrentLocation) {
    if (await requestPermissions()) {
      openPlaceEditor({noteId, usesCurrentLocation});
    }
  }

  async function selectPlace(placeId) {
    if (
      (await requestPermissions()) &&
      placeStore.assignPlace(noteId, placeId)
    ) {
      closeSheet();
    }
  }

  function removeFromNote() {
    reminderStore.updateSchedule(noteId, {placeId: null});
    closeSheet();
  }

  return (
    <Sheet title={t('reminders.place.title')}>
      {PLACE_PERMISSIONS.map(name => (
        <PermissionBanner key={name} name={name} />
      ))}
      {isFull && (
        <InlineBanner
          message={t('reminders.place.limit', {limit: MAX_ACTIVE_PLACE_COUNT})}
        />
      )}
      <Section footer={t('reminders.place.intro')}>
        <Row
          icon={LocateFixed}
          title={t('reminders.place.here')}
          hasChevron
          disabled={isFull}
          onPress={() => createPlace(true)}
        />
        <Row
          icon={Link}
          title={t('reminders.place.elsewhere')}
          hasChevron
          disabled={isFull}
          onPress={() => createPlace(false)}
        />
      </Section>
      {noteStore.getNote(noteId)?.placeId && (
        <Button
          label={t('reminders.place.remove')}
          variant="danger"
          onPress={removeFromNote}
        />
      )}
      {placeStore.places.size > 0 && (
        <Section title={t('reminders.place.saved')}>
          {placeStore.sortedPlaces.map(place => (
            <PlaceRow
              key={place.id}
              place={place}
              noteId={noteId}
              onSelect={() => selectPlace(place.id)}
              onEdit={() => openPlaceEditor({placeId: place.id})}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
});
