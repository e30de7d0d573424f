import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AttendeesTab } from '@/components/panel/attendees/AttendeesTab';
import { FocusedUpdates } from '@/components/panel/FocusedUpdates';
import { PaymentsTab } from '@/components/panel/payments/PaymentsTab';
import { ResponsesTab } from '@/components/panel/responses/ResponsesTab';
import { SummaryTab } from '@/components/panel/summary/SummaryTab';
import { PartiesGate, type PanelData } from '@/components/shell/PartiesGate';
import { createTabIcon, FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { usePanelOverview } from '@/hooks/usePanelOverview';
import { usePartyRoles } from '@/hooks/usePartyRoles';
import type { PanelTabParams, RouteProps } from '@/types/routes';

const Tabs = createBottomTabNavigator<PanelTabParams>();

function PanelTabs(data: PanelData) {
  const { t } = useTranslation();
  const { event, parties } = data;
  const overview = usePanelOverview(event, parties);
  // Listens from here, so that switching tabs reads nothing.
  const getRole = usePartyRoles(event.id);
  // Part of each list's key: a link from Summary remounts its list, so an old search cannot hide the linked rows.
  const [resetCounts, setResetCounts] = useState({
    Attendees: 0,
    Responses: 0,
    Payments: 0,
  });

  function resetTab(name: keyof typeof resetCounts) {
    setResetCounts({ ...resetCounts, [name]: resetCounts[name] + 1 });
  }

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen
        name="Summary"
        options={{
          title: t('panel.tabs.summary'),
          tabBarIcon: createTabIcon('pie-chart'),
        }}
      >
        {({ navigation }) => (
          <FocusedUpdates>
            <SummaryTab
              {...data}
              {...overview}
              onOpenAttendees={(filter) => {
                resetTab('Attendees');
                navigation.navigate('Attendees', { filter });
              }}
              onOpenResponses={(questionId) => {
                resetTab('Responses');
                navigation.navigate('Responses', { questionId });
              }}
              onOpenPayments={(filter) => {
                resetTab('Payments');
                navigation.navigate('Payments', { filter });
              }}
            />
          </FocusedUpdates>
        )}
      </Tabs.Screen>
      <Tabs.Screen
        name="Attendees"
        options={{
          title: t('panel.tabs.attendees'),
          tabBarIcon: createTabIcon('users'),
        }}
      >
        {({ route: { params } }) => (
          <FocusedUpdates>
            <AttendeesTab
              key={`${resetCounts.Attendees}/${params?.filter}`}
              event={event}
              attendees={overview.attendees}
              getRole={getRole}
              initialFilter={params?.filter}
            />
          </FocusedUpdates>
        )}
      </Tabs.Screen>
      <Tabs.Screen
        name="Responses"
        options={{
          title: t('panel.tabs.responses'),
          tabBarIcon: createTabIcon('check-square'),
        }}
      >
        {({ route: { params } }) => (
          <FocusedUpdates>
            <ResponsesTab
              key={`${resetCounts.Responses}/${params?.questionId}`}
              event={event}
              parties={parties}
              initialQuestionId={params?.questionId}
            />
          </FocusedUpdates>
        )}
      </Tabs.Screen>
      <Tabs.Screen
        name="Payments"
        options={{
          title: t('panel.tabs.payments'),
          tabBarIcon: createTabIcon('credit-card'),
          tabBarBadge: overview.money.declaredCount || undefined,
        }}
      >
        {({ route: { params } }) => (
          <FocusedUpdates>
            <PaymentsTab
              key={`${resetCounts.Payments}/${params?.filter}`}
              {...data}
              filter={params?.filter}
            />
          </FocusedUpdates>
        )}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

export function PanelScreen({ route }: RouteProps<'Panel'>) {
  const { t } = useTranslation();
  return (
    <PartiesGate eventId={route.params.eventId} title={t('panel.title')}>
      {(data) => <PanelTabs {...data} />}
    </PartiesGate>
  );
}
