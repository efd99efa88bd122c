import { LIMITS } from '@/lib/api/generated/limits';
import { buildRequiredTextSchema } from '@/lib/validation/text-schemas';

export const householdNameSchema = buildRequiredTextSchema(
  LIMITS.Household.name.maxLength,
  'Enter a name for your household.',
);
