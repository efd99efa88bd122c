import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, use } from 'react';

import { ProfileFormScreen } from '@/app/account/profile-form';
import { SyncStatusScreen } from '@/app/account/sync-status';
import { OnboardingScreen } from '@/app/auth/onboarding';
import { SignInScreen } from '@/app/auth/sign-in';
import { AddHouseholdScreen } from '@/app/household/add-household';
import { CareSheetScreen } from '@/app/household/care-sheet';
import { HouseholdFormScreen } from '@/app/household/household-form';
import { InviteScreen } from '@/app/household/invite';
import { InviteFormScreen } from '@/app/household/invite-form';
import { MemberFormScreen } from '@/app/household/member-form';
import { MilestoneFormScreen } from '@/app/milestones/milestone-form';
import { TabNavigator } from '@/app/navigation/tab-navigator';
import { PhotoFormScreen } from '@/app/photos/photo-form';
import { PhotoViewerScreen } from '@/app/photos/photo-viewer';
import { ArchivedRabbitsScreen } from '@/app/rabbits/archived-rabbits';
import { RabbitDetailScreen } from '@/app/rabbits/rabbit-detail';
import { RabbitFormScreen } from '@/app/rabbits/rabbit-form';
import { ReminderFormScreen } from '@/app/reminders/reminder-form';
import { ReminderHistoryScreen } from '@/app/reminders/reminder-history';
import { RoutinesScreen } from '@/app/reminders/routines';
import { ArticleScreen } from '@/app/resources/article';
import { FoodLookupScreen } from '@/app/resources/food-lookup';
import { EmergencyCardScreen } from '@/app/urgent/emergency-card';
import { UrgentScreen } from '@/app/urgent/urgent';
import { VetContactFormScreen } from '@/app/urgent/vet-contact-form';
import { VetRecordScreen } from '@/app/vet-records/vet-record';
import { VetRecordFormScreen } from '@/app/vet-records/vet-record-form';
import type { RootStackParamList } from '@/hooks/navigation/routes';
import { AccountContext } from '@/hooks/useAccount';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useHasHousehold } from '@/hooks/useHousehold';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A native modal would cover dialogs and toasts on iOS, so forms only borrow its animation.
const FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 } as const;

export function RootNavigator(): ReactElement {
  const { colors } = useAppTheme();
  const isSignedIn = use(AccountContext) !== null;
  const hasHousehold = useHasHousehold();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {isSignedIn && !hasHousehold && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {hasHousehold && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="RabbitDetail" component={RabbitDetailScreen} />
          <Stack.Screen name="ArchivedRabbits" component={ArchivedRabbitsScreen} />
          <Stack.Screen name="ReminderHistory" component={ReminderHistoryScreen} />
          <Stack.Screen name="VetRecord" component={VetRecordScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="FoodLookup" component={FoodLookupScreen} />
          <Stack.Screen name="EmergencyCard" component={EmergencyCardScreen} />
          <Stack.Screen name="CareSheet" component={CareSheetScreen} />
          <Stack.Screen name="AddHousehold" component={AddHouseholdScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Group screenOptions={FORM_OPTIONS}>
            <Stack.Screen name="RabbitForm" component={RabbitFormScreen} />
            <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
            <Stack.Screen name="Routines" component={RoutinesScreen} />
            <Stack.Screen name="VetRecordForm" component={VetRecordFormScreen} />
            <Stack.Screen name="PhotoForm" component={PhotoFormScreen} />
            <Stack.Screen name="MilestoneForm" component={MilestoneFormScreen} />
            <Stack.Screen name="VetContactForm" component={VetContactFormScreen} />
            <Stack.Screen name="InviteForm" component={InviteFormScreen} />
            <Stack.Screen name="MemberForm" component={MemberFormScreen} />
            <Stack.Screen name="HouseholdForm" component={HouseholdFormScreen} />
          </Stack.Group>
        </>
      )}
      {isSignedIn && (
        <>
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="ProfileForm" component={ProfileFormScreen} options={FORM_OPTIONS} />
        </>
      )}
      <Stack.Screen name="Urgent" component={UrgentScreen} />
    </Stack.Navigator>
  );
}
