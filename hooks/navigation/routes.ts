import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ArticleId } from '@/constants/resources/article-types';
import type { Invite, Member, Reminder, VetContact } from '@/lib/api/types';

export type RabbitTabName = 'logs' | 'trends' | 'reminders' | 'vet' | 'photos' | 'milestones';

export type ReminderDefaults = Partial<
  Pick<
    Reminder,
    | 'title'
    | 'category'
    | 'rabbitIds'
    | 'startAt'
    | 'repeat'
    | 'endDate'
    | 'notes'
    | 'vetRecordId'
    | 'medicationId'
  >
>;

export type TabParamList = {
  /** `logType` opens the quick log sheet. It can come from a link, so it is not validated. */
  Today: { householdId?: string; logType?: string } | undefined;
  Rabbits: undefined;
  Resources: undefined;
  Household: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Onboarding: { inviteCode?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Urgent: undefined;

  RabbitDetail: { rabbitId: string; tab?: RabbitTabName };
  RabbitForm: { rabbitId?: string } | undefined;
  ArchivedRabbits: undefined;

  ReminderForm: { reminderId?: string; defaults?: ReminderDefaults } | undefined;
  ReminderHistory: { reminderId?: string } | undefined;
  Routines: { rabbitId?: string } | undefined;

  VetRecord: { vetRecordId: string };
  VetRecordForm: { rabbitId: string; vetRecordId?: string };
  PhotoForm: { rabbitId: string; photoId?: string };
  PhotoViewer: { rabbitId: string; photoId: string };
  MilestoneForm: { rabbitId: string; milestoneId?: string };

  Article: { articleId: ArticleId };
  FoodLookup: { query?: string } | undefined;

  VetContactForm: { vetContactId?: string; kind?: VetContact['kind'] } | undefined;
  EmergencyCard: { rabbitId: string };
  CareSheet: undefined;

  AddHousehold: { inviteCode?: string } | undefined;
  InviteForm: undefined;
  Invite: { invite: Invite };
  MemberForm: { member: Member };
  HouseholdForm: undefined;
  ProfileForm: undefined;
  SyncStatus: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
