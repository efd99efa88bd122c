import type { components } from '@/lib/api/generated/schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AccountUpdate = Schemas['AccountUpdate'];
export type AlertResolution = Schemas['AlertResolution'];
export type ArticleNote = Schemas['ArticleNote'];
export type Household = Schemas['Household'];
export type HouseholdSummary = Schemas['HouseholdSummary'];
export type Invite = Schemas['Invite'];
export type LogEntry = Schemas['LogEntry'];
export type Member = Schemas['Member'];
export type Milestone = Schemas['Milestone'];
export type Photo = Schemas['Photo'];
export type PushPayload = Schemas['PushPayload'];
export type Rabbit = Schemas['Rabbit'];
export type Reminder = Schemas['Reminder'];
export type ReminderEvent = Schemas['ReminderEvent'];
export type SyncPage = Schemas['SyncPage'];
export type VetContact = Schemas['VetContact'];
export type VetRecord = Schemas['VetRecord'];

export type Role = Member['role'];
export type LogType = LogEntry['type'];
export type LogEntryOf<Type extends LogType> = Extract<LogEntry, { type: Type }>;
export type LogContent = { [Type in LogType]: Pick<LogEntryOf<Type>, 'type' | 'data'> }[LogType];
export type Medication = VetRecord['medications'][number];
export type MilestoneCategory = Milestone['category'];
export type ReminderCategory = Reminder['category'];
export type Repeat = Reminder['repeat'];
export type TemperatureUnit = Account['temperatureUnit'];
export type Vitals = VetRecord['vitals'];
export type WeightUnit = Account['weightUnit'];
