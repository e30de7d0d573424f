import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_APPEARANCE } from '@/domain/names/appearance';
import { documentPaths } from '@/domain/documentPaths';
import { sessionStore } from '@/lib/session';
import { getUserData } from '@/lib/userData';
import { mockLiveData } from './accountMocks';
import { buildMemberEvent } from './memberEvents';

/** Starts from an empty device with an anonymous guest who appears as "Tuti" in one event. */
export async function mockGuestSession(eventFields = {}) {
  // Reading the user data while signed out disposes of the previous test's.
  sessionStore.setState({ isLoading: false, user: null });
  getUserData();
  await AsyncStorage.clear();
  mockLiveData.clear();

  const { event, member: membership } = buildMemberEvent({
    role: 'guest',
    ...eventFields,
  });
  const member = {
    ...membership,
    joinedAt: 1,
    shownName: 'Tuti',
    nameKey: 'tuti',
    nameMark: 1,
    goingCompanionCount: 0,
  };
  mockLiveData.set('memberships', [member]);
  mockLiveData.set(documentPaths.event(event.id), event);
  mockLiveData.set(documentPaths.profile(member.userId), {
    fullName: 'Marta Quiroga',
    nickname: 'Tuti',
    showNickname: true,
    appearances: { [event.id]: DEFAULT_APPEARANCE },
  });
  sessionStore.setState({
    user: { id: member.userId, isAnonymous: true, email: null },
  });
  return { event, member };
}
