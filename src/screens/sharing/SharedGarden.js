import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useLayoutEffect, useState} from 'react';
import {AnswerView} from '../../components/sharing/answer/answer_view';
import {GardenHeaderActions} from '../../components/sharing/garden_header_actions';
import {ResultsView} from '../../components/sharing/results/results_view';
import {SharedMap} from '../../components/sharing/shared_map';
import {StatusBanner} from '../../components/sharing/status_banner';
import {useGardenSync} from '../../components/sharing/use_garden_sync';
import {ViewTabs} from '../../components/sharing/view_tabs';
import {useStore} from '../../stores/context';

const VIEWS = {results: ResultsView, map: SharedMap, answer: AnswerView};

function listViewNames({role, survey}, hasLayout) {
  if (role === 'invitee') {
    return hasLayout ? ['answer', 'map'] : ['answer'];
  }
  return survey.isFamilyList
    ? ['results', 'map']
    : ['results', 'map', 'answer'];
}

const GardenViews = observer(function GardenViews({navigation, garden}) {
  const hasLayout = useStore().sharingStore.getLayout(garden.id) !== null;
  const viewNames = listViewNames(garden, hasLayout);
  const [chosenName, setChosenName] = useState(null);
  const selectedName = viewNames.includes(chosenName)
    ? chosenName
    : viewNames[0];
  const SelectedView = VIEWS[selectedName];
  useGardenSync(garden.id);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <GardenHeaderActions garden={garden} />,
    });
  }, [garden, navigation]);

  return (
    <>
      {viewNames.length > 1 && (
        <ViewTabs
          viewNames={viewNames}
          selectedName={selectedName}
          onSelect={setChosenName}
        />
      )}
      <StatusBanner garden={garden} />
      <SelectedView garden={garden} />
    </>
  );
});

export const SharedGardenScreen = observer(function SharedGardenScreen({
  navigation,
  route,
}) {
  const garden = useStore().sharingStore.getGarden(route.params.gardenId);
  const isRemoved = garden === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isRemoved) {
        navigation.goBack();
      }
    }, [isRemoved, navigation]),
  );

  return isRemoved ? null : (
    <GardenViews navigation={navigation} garden={garden} />
  );
});
