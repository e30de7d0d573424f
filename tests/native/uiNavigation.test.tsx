import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { Screen } from '@/components/ui/Screen';
import { renderWithUi } from '@/tests/support/renderWithUi';

const Tab = createBottomTabNavigator();

function TabScreen({ route }) {
  return <Screen title={route.name} hasTabBar />;
}

test('pressing a tab of the FloatingTabBar shows its screen', async () => {
  await renderWithUi(
    <NavigationContainer>
      <Tab.Navigator
        tabBar={(props) => <FloatingTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={TabScreen} />
        <Tab.Screen
          name="Notices"
          component={TabScreen}
          options={{ tabBarBadge: 3 }}
        />
      </Tab.Navigator>
    </NavigationContainer>,
  );
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Notices, 3' }));
  expect(screen.getByRole('heading', { name: 'Notices' })).toBeOnTheScreen();
});
