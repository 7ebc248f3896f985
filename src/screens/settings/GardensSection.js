import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {Menu} from '../../components/controls/menu';
import {GardenNameForm} from '../../components/decor/garden_name_form';
import {GardenRow} from '../../components/decor/garden_row';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';

const EditableGardenRow = observer(function EditableGardenRow({gardenId}) {
  const {decorStore, gardenStore, toastStore} = useStore();
  const {dialogs} = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = gardenStore.getGardenName(gardenId);
  const fallbackGarden = decorStore.findFallbackGarden(gardenId);

  async function confirmRemoval() {
    const isConfirmed = await dialogs.askConfirmation({
      title: t('decor.gardens.removeTitle', {name}),
      message: t('decor.gardens.removeMessage', {
        targetName: gardenStore.getGardenName(fallbackGarden.id),
      }),
      confirmLabel: t('decor.gardens.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      decorStore.removeGarden(gardenId);
      toastStore.showToast({message: t('decor.gardens.removed', {name})});
    }
  }

  if (isRenaming) {
    return (
      <GardenNameForm
        initialName={name}
        submitLabel={t('common.save')}
        onSubmit={text => decorStore.renameGarden(gardenId, text)}
        onClose={() => setIsRenaming(false)}
      />
    );
  }

  const actions = [
    {title: t('decor.gardens.rename'), onPress: () => setIsRenaming(true)},
    fallbackGarden && {
      title: t('decor.gardens.remove'),
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ].filter(Boolean);
  return (
    <GardenRow
      gardenId={gardenId}
      isSelected={gardenId === gardenStore.currentGarden.id}
      trailing={
        <Menu label={t('decor.gardens.options', {name})} actions={actions} />
      }
      onPress={() => gardenStore.selectGarden(gardenId)}
    />
  );
});

export const GardensSection = observer(function GardensSection() {
  const {decorStore} = useStore();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section
      title={t('decor.gardens.title')}
      footer={t('decor.gardens.footer')}>
      {decorStore.listedGardens.map(({id}) => (
        <EditableGardenRow key={id} gardenId={id} />
      ))}
      {isAdding ? (
        <GardenNameForm
          submitLabel={t('common.add')}
          onSubmit={decorStore.addGarden}
          onClose={() => setIsAdding(false)}
        />
      ) : (
        <Row
          title={t('decor.gardens.add')}
          icon={Plus}
          color="accentText"
          onPress={() => setIsAdding(true)}
        />
      )}
    </Section>
  );
});
