import { Linking, Text } from 'react-native';
import { deferredAppStore } from '@/app/navigation/deferredApp';
import { ROUTE_PATHS } from '@/app/navigation/linking';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { renderWithUi } from './renderWithUi';

function RouteLabel({ route }) {
  return (
    <Text>{[route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>
  );
}

/**
 * Cold-starts the real navigator at `initialUrl`. Apart from Join, a route that
 * is not in `screens` renders its name and parameters: "Event event-1".
 */
export function renderLinkedApp(initialUrl, screens = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const labels = Object.fromEntries(
    Object.keys(ROUTE_PATHS).map((name) => [name, RouteLabel]),
  );
  deferredAppStore.setState({
    app: {
      screens: { ...labels, ...screens },
      BackgroundTasks: () => null,
    },
  });
  return renderWithUi(<RootNavigator />);
}
