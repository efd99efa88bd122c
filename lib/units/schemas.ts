import { mixed, type MixedSchema } from 'yup';

import { parseTemperatureInput } from '@/lib/units/temperature';
import type { ParsedMeasurement } from '@/lib/units/types';
import { parseWeightInput } from '@/lib/units/weight-input';

/** Builds a schema that fails with the error of `parse` and accepts blank input. */
export function buildMeasurementSchema<Input extends object | string>(
  parse: (input: Input) => ParsedMeasurement,
): MixedSchema<Input> {
  return (mixed<Input>().defined() as MixedSchema<Input>).test('measurement', (input, context) => {
    const { error } = parse(input);
    return error === undefined || context.createError({ message: error });
  });
}

export const optionalTemperatureSchema = buildMeasurementSchema(parseTemperatureInput);

export const optionalWeightSchema = buildMeasurementSchema(parseWeightInput);

export const requiredWeightSchema = optionalWeightSchema.test(
  'required',
  'Enter a weight.',
  ({ text, ouncesText }) => `${text}${ouncesText}`.trim() !== '',
);
