INSERT INTO public.users (id, email, email_verified, password_hash, display_name, created_at, weight_unit, temperature_unit, reminder_mail_enabled, alert_mail_enabled) VALUES
	('efa43032-748f-454f-aadc-96b1c5310c2a', 'user0@hayloft.test', true, 'unusable', 'Alex', '2027-01-09 18:23:25.058+00', 'g', 'celsius', true, true),
	('3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'user1@hayloft.test', true, 'unusable', 'Sam', '2027-01-09 18:23:25.238+00', 'g', 'celsius', true, true);

INSERT INTO public.households (id, name, time_zone, created_by, created_at, updated_at, revision, latest_revision, sync_epoch) VALUES
	('8b8152ce-a0db-4eaa-8918-c0dac49812f2', 'Burrow', 'Europe/Berlin', 'efa43032-748f-454f-aadc-96b1c5310c2a', '2027-01-09 18:23:25.088+00', '2027-01-09 18:23:25.09+00', 1, 21, 'f9804d88-396b-4eec-b9a0-3e6d551eda60');

INSERT INTO public.rabbits (id, household_id, revision, created_at, updated_at, author_id, name, sex, birth_date, breed, neutered, color, microchip, notes, photo_key, archived) VALUES
	('79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 2, '2027-01-09 18:23:25.212+00', '2027-01-09 18:23:25.301+00', NULL, 'Clover 🐰', 'female', '2024-03-01', 'Holland Lop', true, NULL, NULL, NULL, '390ded04-d6aa-42f3-a3a6-dc21d54d09a3', false);

INSERT INTO public.alert_resolutions (id, household_id, revision, created_at, rabbit_id, updated_at, author_id, log_id, at, note) VALUES
	('81c59b03-5fc3-4c91-8a3a-66349bb68250', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 12, '2027-01-09 18:23:26.613+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:26.613+00', 'efa43032-748f-454f-aadc-96b1c5310c2a', '274860ce-ca52-4161-998a-785fd2494000', '2025-06-01 06:00:00+00', 'Seen by the vet.');

INSERT INTO public.article_notes (user_id, article_id, text, updated_at) VALUES
	('efa43032-748f-454f-aadc-96b1c5310c2a', 'diet', 'Prefers second-cut hay.', '2025-06-01 06:00:00+00');

INSERT INTO public.invites (id, household_id, revision, created_at, code, role, status, expires_at, access_expires_at, created_by, used_by, updated_at) VALUES
	('5d34b436-17f4-4c1a-b6bf-24da27a30d55', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 3, '2027-01-09 18:23:25.456+00', 'QL4J4D8Y', 'viewer', 'open', '2027-01-16 18:23:25.456+00', NULL, 'efa43032-748f-454f-aadc-96b1c5310c2a', NULL, '2027-01-09 18:23:25.456+00');

INSERT INTO public.logs (id, household_id, revision, created_at, rabbit_id, updated_at, author_id, type, at, data, notes) VALUES
	('e59440c5-3dce-4345-b20c-ebd1a3eb6732', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 5, '2027-01-09 18:23:25.974+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:25.974+00', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'feeding', '2025-06-01 06:00:00+00', '{"food": "Pellets", "amount": "¼ cup", "appetite": "some"}', NULL),
	('fc7eec84-56e7-4578-ad6a-55435e246982', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 6, '2027-01-09 18:23:26.08+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:26.08+00', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'water', '2025-06-01 06:00:00+00', '{"level": "low"}', NULL),
	('04c43756-413a-473c-8db4-80e2a687295f', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 7, '2027-01-09 18:23:26.166+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:26.166+00', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'hay', '2025-06-01 06:00:00+00', '{"level": "refilled"}', NULL),
	('877e58f3-2022-4f52-9de4-575b02ca421f', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 8, '2027-01-09 18:23:26.259+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:26.259+00', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'litter', '2025-06-01 06:00:00+00', '{"state": "changed", "fecalOutput": "small"}', NULL),
	('f09bf0e7-b245-4d9e-823f-d15d91ae0c85', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 9, '2027-01-09 18:23:26.343+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:26.343+00', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'behavior', '2025-06-01 06:00:00+00', '{"mood": 2, "tags": ["Hiding"]}', NULL),
	('fa9a121c-2d8c-4307-a004-35080c77396e', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 10, '2027-01-09 18:23:26.425+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:26.425+00', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'weight', '2025-06-01 06:00:00+00', '{"weightGrams": 1750}', NULL),
	('274860ce-ca52-4161-998a-785fd2494000', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 11, '2027-01-09 18:23:26.561+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:26.561+00', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'health', '2025-06-01 06:00:00+00', '{"tags": ["notEating"], "severity": "severe"}', NULL);

INSERT INTO public.reminders (id, household_id, revision, created_at, updated_at, author_id, rabbit_ids, title, category, start_at, repeat, end_date, assignee_id, notes, paused, schedule_effective_at, vet_record_id, medication_id, next_due_at, active) VALUES
	('c715a83b-af9b-49aa-bba3-3e602817c442', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 16, '2027-01-09 18:23:26.794+00', '2027-01-09 18:23:26.794+00', 'efa43032-748f-454f-aadc-96b1c5310c2a', '{79c72a8f-d04a-4346-8c0e-a2f99cc832e0}', 'Meloxicam', 'medication', '2025-06-01 06:00:00+00', '{"kind": "daily", "timesOfDay": ["08:00", "20:00"]}', '2025-06-07', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', NULL, false, NULL, 'b6504c48-160f-4597-9167-61b499e0421f', 'd9fe4016-a891-4a5c-9e90-6335f6b80c05', '2025-06-01 19:00:00+00', true);

INSERT INTO public.members (household_id, user_id, role, access_expires_at, joined_at, updated_at, revision) VALUES
	('8b8152ce-a0db-4eaa-8918-c0dac49812f2', 'efa43032-748f-454f-aadc-96b1c5310c2a', 'owner', NULL, '2027-01-09 18:23:25.119+00', '2027-01-09 18:23:25.12+00', 1),
	('8b8152ce-a0db-4eaa-8918-c0dac49812f2', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'caregiver', '2199-01-01 00:00:00+00', '2027-01-09 18:23:25.259+00', '2027-01-09 18:23:25.603+00', 4);

INSERT INTO public.milestones (id, household_id, revision, created_at, rabbit_id, updated_at, author_id, title, category, date, note, photo_key) VALUES
	('ee2e1a4d-8ee4-49b4-8302-bf7822aff977', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 18, '2027-01-09 18:23:27.445+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:27.445+00', 'efa43032-748f-454f-aadc-96b1c5310c2a', 'Came home', 'gotchaDay', '2024-05-04', NULL, NULL);

INSERT INTO public.photos (id, household_id, revision, created_at, rabbit_id, updated_at, author_id, key, caption, taken_at) VALUES
	('9ce4cd98-400b-46e6-b744-de08bc455250', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 17, '2027-01-09 18:23:27.296+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:27.296+00', 'efa43032-748f-454f-aadc-96b1c5310c2a', '00000000-0000-4000-8000-000000000001', NULL, '2025-06-01 06:00:00+00');

INSERT INTO public.reminder_events (id, household_id, revision, created_at, updated_at, author_id, reminder_id, due_at, action, snooze_until, at) VALUES
	('d866a1a3-c96d-42e7-8a9e-fcfba1606d52', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 15, '2027-01-09 18:23:26.979+00', '2027-01-09 18:23:26.979+00', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'c715a83b-af9b-49aa-bba3-3e602817c442', '2025-06-01 06:00:00+00', 'completed', NULL, '2025-06-01 06:00:00+00'),
	('474812ca-f370-4c05-817b-501d6383afd5', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 16, '2027-01-09 18:23:27.16+00', '2027-01-09 18:23:27.16+00', '3088e4c0-3418-4ab8-a937-15ed26a6fffe', 'c715a83b-af9b-49aa-bba3-3e602817c442', '2025-06-01 18:00:00+00', 'snoozed', '2025-06-01 19:00:00+00', '2025-06-01 18:00:00+00');

INSERT INTO public.tombstones (id, household_id, revision, created_at, collection, record_id) VALUES
	('73bd1e87-0788-418c-853d-e70b04b9e523', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 21, '2027-01-09 18:23:27.722+00', 'logs', '47e90a66-7ca6-4c87-9a65-29f30c112b07');

INSERT INTO public.vet_contacts (id, household_id, revision, created_at, updated_at, author_id, kind, name, phone, address, notes) VALUES
	('ba216832-b013-4180-b5b7-5f9762d6ce99', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 19, '2027-01-09 18:23:27.56+00', '2027-01-09 18:23:27.56+00', 'efa43032-748f-454f-aadc-96b1c5310c2a', 'regular', 'Meadow Lane Vets', '+1 202 555 0142', NULL, NULL);

INSERT INTO public.vet_records (id, household_id, revision, created_at, rabbit_id, updated_at, author_id, date, clinic, vet, reason, notes, diagnoses, procedures, medications, vitals, follow_up_at, attachment_keys, ocr_text) VALUES
	('b6504c48-160f-4597-9167-61b499e0421f', '8b8152ce-a0db-4eaa-8918-c0dac49812f2', 13, '2027-01-09 18:23:26.697+00', '79c72a8f-d04a-4346-8c0e-a2f99cc832e0', '2027-01-09 18:23:26.697+00', 'efa43032-748f-454f-aadc-96b1c5310c2a', '2025-06-01', 'Meadow Lane Vets', NULL, NULL, NULL, '{"Molar spurs"}', '{}', '[{"id": "d9fe4016-a891-4a5c-9e90-6335f6b80c05", "dose": "As on the label", "name": "Meloxicam", "until": "2025-06-07", "frequency": "Twice daily"}]', '{"tempC": 38.9, "weightGrams": 1750}', '2025-06-08', '{c4464981-db79-4a7d-a454-b04d73f333e0}', 'Dx: Molar spurs');
