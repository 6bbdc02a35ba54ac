import {QueryState, Screen, ScreenHeader} from '../../components/base';
import {HorseSwitcher} from '../../components/calendar/HorseSwitcher';
import {HorseTabs} from '../../components/calendar/HorseTabs';
import {useHorse} from '../../hooks/horses/useHorses';
import {useLeaveUnlessKept} from '../../hooks/horses/useLeaveUnlessKept';

export const HorseDetailScreen = ({navigation, route}) => {
  const {horseId, tab = 'calendar', opened} = route.params;
  const query = useHorse(horseId);
  useLeaveUnlessKept(query);

  return (
    <Screen surface="white">
      <ScreenHeader back>
        <HorseSwitcher
          horseId={horseId}
          onChange={id => navigation.setParams({horseId: id})}
        />
      </ScreenHeader>
      <QueryState query={query} inset>
        {horse => (
          <HorseTabs
            key={horse.id}
            horse={horse}
            tab={tab}
            asked={opened}
            onAnswered={() => navigation.setParams({opened: undefined})}
            onTab={value => navigation.setParams({tab: value})}
          />
        )}
      </QueryState>
    </Screen>
  );
};
